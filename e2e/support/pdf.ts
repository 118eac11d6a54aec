import { writeFileSync } from 'node:fs';

import { extractText } from 'unpdf';

/** Taps Export PDF, prints what the browser was given on A4 and on Letter, and reads each page. */
export async function printedPages(app) {
  const printed = app.page.evaluate(
    () =>
      new Promise((resolve) => {
        const take = ({ target }) => {
          if (target.srcdoc) target.contentWindow.print = () => resolve(target.srcdoc);
        };
        document.addEventListener('load', take, true);
      }),
  );
  await app.tap('Export PDF');
  const html = await printed;
  const paper = await app.page.context().newPage();
  await paper.setContent(html);
  const documents = [];
  for (const format of ['A4', 'Letter']) {
    const pdf = await paper.pdf({ format });
    if (process.env.SCREENSHOTS) writeFileSync(`${process.env.SCREENSHOTS}/${format}.pdf`, pdf);
    const { text } = await extractText(new Uint8Array(pdf));
    documents.push(text.map((page) => page.replace(/\s+/g, ' ')));
  }
  await paper.close();
  return documents;
}
