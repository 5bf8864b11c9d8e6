import { matchesSearch } from './searchText';

/** The inhabited territories of ISO 3166-1. */
const REGION_CODES = `
AD AE AF AG AI AL AM AO AR AS AT AU AW AX AZ BA BB BD BE BF BG BH BI BJ BL BM BN BO BQ BR BS BT
BW BY BZ CA CC CD CF CG CH CI CK CL CM CN CO CR CU CV CW CX CY CZ DE DJ DK DM DO DZ EC EE EG EH
ER ES ET FI FJ FK FM FO FR GA GB GD GE GF GG GH GI GL GM GN GP GQ GR GT GU GW GY HK HN HR HT HU
ID IE IL IM IN IO IQ IR IS IT JE JM JO JP KE KG KH KI KM KN KP KR KW KY KZ LA LB LC LI LK LR LS
LT LU LV LY MA MC MD ME MF MG MH MK ML MM MN MO MP MQ MR MS MT MU MV MW MX MY MZ NA NC NE NF NG
NI NL NO NP NR NU NZ OM PA PE PF PG PH PK PL PM PN PR PS PT PW PY QA RE RO RS RU RW SA SB SC SD
SE SG SH SI SJ SK SL SM SN SO SR SS ST SV SX SY SZ TC TD TG TH TJ TK TL TM TN TO TR TT TV TW TZ
UA UG US UY UZ VA VC VE VG VI VN VU WF WS YE YT ZA ZM ZW`
  .trim()
  .split(/\s+/);

/** Regions with labels, brands and seasons of their own in the guides. */
const LOCALIZED_REGION_CODES = ['CA', 'FR', 'GB', 'US'];

const ALIASES_BY_CODE: Record<string, string> = {
  GB: 'UK Great Britain England Scotland Wales',
  US: 'USA America',
};

export interface Region {
  code: string;
  name: string;
}

export function getRegionName(code: string, language: string): string {
  return new Intl.DisplayNames([language], { type: 'region' }).of(code) ?? code;
}

/** Returns every region: `currentCode` first, then the localized ones, then the rest by name. */
export function listRegions(language: string, currentCode: string): Region[] {
  const names = new Intl.DisplayNames([language], { type: 'region' });
  const collator = new Intl.Collator(language);
  const getRank = ({ code }: Region): number =>
    code === currentCode ? 0 : LOCALIZED_REGION_CODES.includes(code) ? 1 : 2;
  return REGION_CODES.map((code) => ({ code, name: names.of(code) ?? code })).sort(
    (first, second) =>
      getRank(first) - getRank(second) || collator.compare(first.name, second.name),
  );
}

export function filterRegions(regions: Region[], query: string): Region[] {
  return regions.filter(({ code, name }) =>
    matchesSearch(`${name} ${code} ${ALIASES_BY_CODE[code] ?? ''}`, query),
  );
}
