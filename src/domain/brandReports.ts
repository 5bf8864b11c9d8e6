import type { BrandNote, BrandSource } from '@/api/generated';

/** The notes that share their first source. */
export interface BrandReport {
  url: string;
  year: number | null;
  brands: string[];
  findings: string[];
  sources: BrandSource[];
}

function hasWebUrl(source: BrandSource): boolean {
  return /^https?:\/\/[^\s/]/i.test(source.url);
}

function appendUnique<Value>(values: Value[], value: Value): void {
  if (!values.includes(value)) values.push(value);
}

/** Groups `notes` by report in their given order, and drops each note without an http(s) source. */
export function groupBrandReports(notes: BrandNote[]): BrandReport[] {
  const reportsByUrl = new Map<string, BrandReport>();
  for (const { brand, summary, year, sources } of notes) {
    const webSources = sources.filter(hasWebUrl);
    const url = webSources[0]?.url;
    if (!url) continue;

    const report = reportsByUrl.get(url) ?? { url, year, brands: [], findings: [], sources: [] };
    reportsByUrl.set(url, report);
    appendUnique(report.brands, brand);
    appendUnique(report.findings, summary);
    report.sources.push(
      ...webSources.filter((source) => !report.sources.some((other) => other.url === source.url)),
    );
  }
  return [...reportsByUrl.values()];
}
