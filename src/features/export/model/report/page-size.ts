import type { PageSize } from '@/services/pdf-renderer';

export const PAGE_MARGIN_PT = 48;

const A4: PageSize = { widthPt: 595, heightPt: 842 };
const LETTER: PageSize = { widthPt: 612, heightPt: 792 };
const LETTER_REGIONS = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

export function getPageSize(regionCode: string | null): PageSize {
  return regionCode !== null && LETTER_REGIONS.has(regionCode) ? LETTER : A4;
}
