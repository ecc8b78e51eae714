declare module 'pdfmake/build/vfs_fonts.js' {
    /** TrueType files in base 64, by file name. */
    const fonts: Record<string, string>;
    export default fonts;
}
