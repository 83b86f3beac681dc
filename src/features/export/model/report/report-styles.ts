import type { PageSize } from '@/services/pdf-renderer';
import { LIGHT_COLORS as COLORS } from '@/ui/tokens';

import type { Markup } from './markup';
import { PAGE_MARGIN_PT } from './page-size';

/** Dots and bars are drawn as borders, because iOS can drop backgrounds when it prints. */
export function renderStyles({ widthPt, heightPt }: PageSize): Markup {
  const css = `
@page { size: ${widthPt}pt ${heightPt}pt; margin: ${PAGE_MARGIN_PT}pt; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 10pt/1.4 Inter, -apple-system, Roboto, sans-serif; color: ${COLORS.textPrimary}; }
header { padding-bottom: 16pt; border-bottom: 1.5pt solid; }
h1 { font-size: 21pt; line-height: 1.25; letter-spacing: -0.5pt; }
h2 { margin-top: 22pt; font-size: 12pt; color: ${COLORS.textPrimary}; break-after: avoid; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { break-inside: avoid; page-break-inside: avoid; }
thead { break-after: avoid; break-inside: avoid; }
th, td { padding: 5pt 8pt 5pt 0; border-bottom: 0.75pt solid ${COLORS.separator}; text-align: left; vertical-align: baseline; overflow-wrap: anywhere; }
.number { padding-right: 0; text-align: right; }
.number, .time { font-variant-numeric: tabular-nums; }
.secondary, .time, .notes { color: ${COLORS.textSecondary}; font-weight: normal; }
.notes { font-size: 9pt; white-space: pre-wrap; }
.summary td { padding-top: 12pt; padding-bottom: 12pt; }
.summary b { display: block; font-size: 14pt; letter-spacing: -0.4pt; }
.day { margin-top: 4pt; margin-bottom: 12pt; }
.dot { display: inline-block; margin-right: 6pt; border: 3pt solid; border-radius: 3pt; }
.bar { display: inline-block; border: 3pt solid; border-radius: 3pt; }
.star { width: 9pt; height: 9pt; margin-left: 3pt; fill: ${COLORS.highImpactFill}; stroke: ${COLORS.highImpactStroke}; stroke-width: 2; stroke-linejoin: round; }
`;
  return { html: `<style>${css}</style>` };
}
