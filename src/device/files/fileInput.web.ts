/** Opens the browser's file dialog. It gives no files when the user cancels. */
export function chooseFiles(options: {accept?: string; multiple?: boolean; capture?: string} = {}): Promise<File[]> {
    return new Promise(settle => {
        const input = Object.assign(document.createElement('input'), {type: 'file', hidden: true}, options);
        input.onchange = input.oncancel = () => {
            settle([...(input.files ?? [])]);
            input.remove();
        };
        document.body.append(input);
        input.click();
    });
}
