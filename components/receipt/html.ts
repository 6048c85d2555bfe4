import escapeHtml from 'escape-html';

import { LINE_FILL, RECEIPT_SIZES as SIZES, type ReceiptLook } from '@/constants/receipt';

import type { ReceiptContent, ReceiptRow } from './content';

/** As tall as the receipt on the screen, with room for two lines that print may break otherwise. */
export const pdfPage = (receiptHeight: number): { width: number; height: number } => ({
  width: SIZES.width,
  height: Math.ceil(receiptHeight) + 2 * SIZES.headingLine,
});

const line = (kind: string, text: string): string => `<p class="${kind}">${escapeHtml(text)}</p>`;
const row = ([label, value]: ReceiptRow): string =>
  `<div>${line('label', label)}${line('value', value)}</div>`;

/** A receipt as a page to print. All text goes through `line`, which escapes it. */
export function receiptHtml(
  content: ReceiptContent,
  look: ReceiptLook,
  fonts: { regular: string; bold: string },
  page: { width: number; height: number },
): string {
  const rule = line('fill', look.rule.repeat(LINE_FILL));
  const [totalLabel, total] = content.total;
  return `<!doctype html>
<html><head><meta charset="utf-8"><meta name="viewport" content="width=${SIZES.width}">
<title>${escapeHtml(content.serial)}</title>
<style>
@font-face { font-family: Receipt; src: url("${fonts.regular}"); }
@font-face { font-family: Receipt; font-weight: bold; src: url("${fonts.bold}"); }
@page { size: ${page.width}px ${page.height}px; margin: 0; }
html { background: ${look.paper}; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; }
main { display: grid; grid-template-columns: 100%; gap: ${SIZES.gap}px; padding: ${SIZES.padding}px;
  color: ${look.ink}; text-align: ${look.align};
  font: ${SIZES.text}px/${SIZES.line}px Receipt, monospace; }
p { margin: 0; overflow-wrap: anywhere; }
div { display: flex; gap: ${SIZES.gap}px; }
.heading { font-size: ${SIZES.heading}px; line-height: ${SIZES.headingLine}px; }
.heading, .total { font-weight: bold; color: ${look.accent}; }
.label, .footer { text-transform: ${look.textTransform}; flex: none; }
.value { flex: 1; text-align: right; }
.fill { flex: 1; overflow: hidden; white-space: nowrap; }
</style></head>
<body><main>
<header>${line('heading', content.heading)}${content.place.map((text) => line('place', text)).join('')}</header>
${line('serial', content.serial)}
${content.groups.map((rows) => `${rule}<section>${rows.map(row).join('')}</section>`).join('\n')}
${rule}
<div class="total">${line('label', totalLabel)}${line('fill', '.'.repeat(LINE_FILL))}${line('sum', total)}</div>
${line('footer', content.footer)}
</main></body></html>`;
}
