import AxeBuilder from '@axe-core/playwright';
import * as texts from '../../src/locales/areas';

const KEY = new RegExp(`\\b(${Object.keys(texts).join('|')})\\.[a-z]\\w+|\\{\\{|\\b(undefined|NaN|null)\\b|\\[object`);

/** Runs in the page, on the screen in front. */
function inspectFront() {
    const front = [...document.querySelectorAll('main')].at(-1);
    const all = [...front.querySelectorAll('*')].filter(
        node => node.checkVisibility({visibilityProperty: true}) && !node.closest('svg'),
    );
    const scrollsSideways = node =>
        node !== front && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
    const hasText = node => [...node.childNodes].some(child => child.nodeType === Node.TEXT_NODE);
    const describe = node => node.ariaLabel || node.textContent.slice(0, 60) || node.outerHTML.slice(0, 100);
    // Icons are characters of a private range.
    const isNamed = node => /[^\p{Co}\s]/u.test(node.ariaLabel ?? node.labels?.[0]?.textContent ?? node.textContent);

    return {
        words: [front.innerText, ...all.flatMap(node => [node.ariaLabel, node.placeholder])].filter(Boolean),
        unnamed: all
            .filter(node => node.matches('button, input, textarea, [role=button], [role=checkbox], [role=radio]'))
            .filter(node => !node.closest('[aria-hidden=true]') && !isNamed(node))
            .map(describe),
        pastTheEdge: all
            .filter(node => hasText(node) || node.matches('button, input'))
            .filter(node => !node.closest('[aria-hidden=true]') && !scrollsSideways(node))
            .filter(node => node.getBoundingClientRect().right > window.innerWidth + 1)
            .map(describe),
    };
}

/** What is wrong with the screen in front, a line each. */
export async function faultsOf(page) {
    const {words, unnamed, pastTheEdge} = await page.evaluate(inspectFront);
    // Sending axe to the page takes longer than running it, so it is sent once.
    const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
    const {violations} = await new AxeBuilder({page, axeSource})
        .options({resultTypes: ['violations'], iframes: false})
        .setLegacyMode()
        .analyze();
    return [
        ...words.flatMap(text => text.match(KEY)?.[0] ?? []).map(key => `shows "${key}"`),
        ...unnamed.map(control => `has no name for ${control}`),
        ...pastTheEdge.map(text => `runs past the edge at "${text}"`),
        ...violations
            .filter(({impact}) => impact === 'serious' || impact === 'critical')
            .map(
                ({id, nodes: [first]}) =>
                    `breaks ${id}: ${first.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)} ${
                        first.any[0]?.message ?? ''
                    }`,
            ),
    ];
}

/** Lengthens the names on screen and enlarges the text, as a phone's font setting does. The demo cannot be edited. */
export function strain(page, names) {
    return page.evaluate(known => {
        const front = [...document.querySelectorAll('main')].at(-1);
        const walker = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
        const holders = new Set(front.querySelectorAll('input, textarea'));
        for (let node = walker.nextNode(); node; node = walker.nextNode()) {
            if (!node.parentElement.closest('svg, [aria-hidden=true]')) {
                const name = known.find(each => node.data.includes(each));
                node.data = name
                    ? node.data.replace(name, `${name} de Albuquerque Schwarzenberger e Filhos`)
                    : node.data;
                holders.add(node.parentElement);
            }
        }
        const sizes = [...holders].map(holder => {
            const {fontSize, lineHeight} = getComputedStyle(holder);
            return {holder, fontSize, lineHeight};
        });
        for (const {holder, fontSize, lineHeight} of sizes) {
            holder.style.fontSize = `${parseFloat(fontSize) * 1.3}px`;
            holder.style.lineHeight = lineHeight === 'normal' ? '' : `${parseFloat(lineHeight) * 1.3}px`;
        }
    }, names);
}
