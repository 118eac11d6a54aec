import escapeHtml from 'escape-html';

import { palettes } from '@/constants/theme';
import { AI_DISCLAIMER } from '@shared/plans/disclaimer';

import { t } from '../i18n';

// iOS does not repeat fixed elements when it prints, so each page is a box with its own footer.
// Sizes are shares of the page's width (cqw), since each print engine scales pixels differently.
// The box is a little shorter than Letter, and so fits A4 too.
const LINE = 2.2;
const LINES_A_PAGE = 47;

/** Markup that is never split between pages, and the most lines that it can take. */
export interface Block {
  html: string;
  lines: number;
}

/** Blocks that start on a new page, under a title that each of their pages repeats. */
export interface Chapter {
  title: string;
  subtitle: string;
  blocks: Block[];
}

/** Errs on the long side: characters are counted wide, and any outside Latin-1 twice. */
export function linesOf(text: string, widthCqw: number): number {
  const length = text.length + text.replace(/[\u0020-\u00ff]/g, '').length;
  const capitals = text.replace(/[^A-Z@%]/g, '').length;
  return Math.max(1, Math.ceil(((length + capitals * 0.7) * 0.82) / widthCqw));
}

function paginate(blocks: readonly Block[]): Block[][] {
  const pages: Block[][] = [];
  let room = 0;
  for (const block of blocks) {
    if (block.lines > room) {
      pages.push([]);
      room = LINES_A_PAGE;
    }
    pages.at(-1)?.push(block);
    room -= block.lines;
  }
  return pages;
}

const { text, muted, border, accent, accentText } = palettes.light;

const STYLE = `
  @page { margin: 0; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body { color: ${text}; font-family: Helvetica, Roboto, Arial, sans-serif; -webkit-text-size-adjust: none; }
  section { container-type: inline-size; break-inside: avoid; }
  section + section { break-before: page; }
  .page { display: flex; flex-direction: column; min-height: 127cqw; padding: 6cqw 6cqw 3cqw;
    font-size: 1.6cqw; line-height: ${LINE}cqw; overflow-wrap: anywhere; }
  header, footer, .row { display: flex; justify-content: space-between; gap: 2cqw; }
  header { align-items: baseline; padding-bottom: 1cqw; border-bottom: 0.3cqw solid ${accent}; }
  h1 { font-size: 3.2cqw; line-height: 4cqw; white-space: nowrap; }
  h2 { padding-top: ${LINE}cqw; font-size: 1.9cqw; }
  main { flex: 1; }
  footer { margin-top: 1cqw; padding-top: 1cqw; border-top: 0.1cqw solid ${border}; font-size: 1.4cqw; }
  .columns { display: grid; grid-template-columns: 1fr 1fr; column-gap: 4cqw; }
  .muted { color: ${muted}; }
  .accent { color: ${accentText}; padding-bottom: ${LINE / 4}cqw; }
  .figure { flex: none; }
  ol { padding-left: 2.6cqw; }`;

/** A printable document with the disclaimer in the footer of every page. */
export function printedDocument(title: string, chapters: readonly Chapter[]): string {
  const pages = chapters.flatMap((chapter) =>
    paginate(chapter.blocks).map((blocks) => ({ ...chapter, blocks })),
  );
  const sections = pages.map(
    (page, index) => `<section><div class="page">
      <header><h1>${escapeHtml(page.title)}</h1><p class="muted">${escapeHtml(page.subtitle)}</p></header>
      <main>${page.blocks.map(({ html }) => html).join('')}</main>
      <footer><p>${escapeHtml(AI_DISCLAIMER)}</p>
        <p class="figure muted">${t('pdf.page', { page: index + 1, pages: pages.length })}</p></footer>
    </div></section>`,
  );
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)}</title><style>${STYLE}</style></head><body>${sections.join('')}</body></html>`;
}
