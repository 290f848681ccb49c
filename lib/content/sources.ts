/** A published source. A source without a DOI is shown without a link. */
export type Source = { citation: string; doi?: string };

export const SOURCES = {
  leidy2015: { citation: 'Leidy et al., Am J Clin Nutr, 2015', doi: '10.3945/ajcn.114.084038' },
  alKhatib2017: {
    citation: 'Al Khatib et al., Eur J Clin Nutr, 2017',
    doi: '10.1038/ejcn.2016.201',
  },
  tasali2022: {
    citation: 'Tasali et al., JAMA Intern Med, 2022',
    doi: '10.1001/jamainternmed.2021.8098',
  },
  ledochowski2015: {
    citation: 'Ledochowski et al., PLoS One, 2015',
    doi: '10.1371/journal.pone.0119278',
  },
  balban2023: { citation: 'Balban et al., Cell Rep Med, 2023', doi: '10.1016/j.xcrm.2022.100895' },
  skorkaBrown2015: {
    citation: 'Skorka-Brown et al., Addict Behav, 2015',
    doi: '10.1016/j.addbeh.2015.07.020',
  },
  ruddock2019: { citation: 'Ruddock et al., 2019, PMID 31435639' },
  robinson2013: {
    citation: 'Robinson et al., Am J Clin Nutr, 2013',
    doi: '10.3945/ajcn.112.045245',
  },
  hunter2018: { citation: 'Hunter et al., Appetite, 2018', doi: '10.1016/j.appet.2017.11.101' },
  scheer2013: { citation: 'Scheer et al., Obesity, 2013', doi: '10.1002/oby.20351' },
  adriaanse2011: {
    citation: 'Adriaanse et al., Appetite, 2011',
    doi: '10.1016/j.appet.2010.10.012',
  },
  bull2020: {
    citation: 'Bull et al. (WHO), Br J Sports Med, 2020',
    doi: '10.1136/bjsports-2020-102955',
  },
  cdcActivity: { citation: 'CDC physical activity guidance for adults' },
  lally2010: { citation: 'Lally et al., Eur J Soc Psychol, 2010', doi: '10.1002/ejsp.674' },
  wilding2022: { citation: 'Wilding et al., Diabetes Obes Metab, 2022', doi: '10.1111/dom.14725' },
  aronne2024: {
    citation: 'Aronne et al. (SURMOUNT-4), JAMA, 2024',
    doi: '10.1001/jama.2023.24945',
  },
  horn2025: {
    citation: 'Horn et al., JAMA Intern Med, 2025',
    doi: '10.1001/jamainternmed.2025.6112',
  },
  west2026: { citation: 'West et al., BMJ, 2026', doi: '10.1136/bmj-2025-085304' },
  budini2026: { citation: 'Budini et al., eClinicalMedicine, 2026' },
  jensen2024: {
    citation: 'Jensen et al., eClinicalMedicine, 2024',
    doi: '10.1016/j.eclinm.2024.102475',
  },
  polidori2016: { citation: 'Polidori et al., Obesity, 2016', doi: '10.1002/oby.21653' },
  dhurandhar2025: {
    citation: 'Dhurandhar et al., Nutr Diabetes, 2025',
    doi: '10.1038/s41387-025-00382-x',
  },
  gudbergsen2024: { citation: 'Gudbergsen et al., European Congress on Obesity, 2024' },
  surmountMaintain2026: { citation: 'SURMOUNT-MAINTAIN, Lancet, 2026, PMID 42119587' },
  wing2006: { citation: 'Wing et al., N Engl J Med, 2006', doi: '10.1056/NEJMoa061883' },
  madigan2015: {
    citation: 'Madigan et al., Int J Behav Nutr Phys Act, 2015',
    doi: '10.1186/s12966-015-0267-4',
  },
  pacanowski2023: {
    citation: 'Pacanowski et al., Appl Psychol Health Well Being, 2023',
    doi: '10.1111/aphw.12463',
  },
  nhsGrampian2020: { citation: 'NHS Grampian patient information, 2020' },
  turicchi2020: {
    citation: 'Turicchi et al., PLoS One, 2020',
    doi: '10.1371/journal.pone.0232152',
  },
  kanellakis2023: { citation: 'Kanellakis et al., Am J Hum Biol, 2023', doi: '10.1002/ajhb.23951' },
  frijaMasson2021: {
    citation: 'Frija-Masson et al., JMIR Mhealth Uhealth, 2021',
    doi: '10.2196/22487',
  },
  look2025: { citation: 'Look et al., Diabetes Obes Metab, 2025', doi: '10.1111/dom.16275' },
  sardeli2018: { citation: 'Sardeli et al., Nutrients, 2018', doi: '10.3390/nu10040423' },
  mozaffarian2025: {
    citation: 'Mozaffarian et al., Am J Clin Nutr, 2025',
    doi: '10.1016/j.ajcnut.2025.04.023',
  },
  donnelly2009: {
    citation: 'Donnelly et al., Med Sci Sports Exerc, 2009',
    doi: '10.1249/MSS.0b013e3181949333',
  },
  bogh2023: { citation: 'Bogh et al., Sleep, 2023', doi: '10.1093/sleep/zsac295' },
  moynihan2015: {
    citation: 'Moynihan et al., Front Psychol, 2015',
    doi: '10.3389/fpsyg.2015.00369',
  },
  mason2018: { citation: 'Mason et al., BMJ, 2018', doi: '10.1136/bmj.k4867' },
  jenkins2014: {
    citation: 'Jenkins and Tapper, Br J Health Psychol, 2014',
    doi: '10.1111/bjhp.12050',
  },
  luszczynska2007: {
    citation: 'Luszczynska et al., Health Psychol, 2007',
    doi: '10.1037/0278-6133.26.4.507',
  },
} satisfies Record<string, Source>;

export type SourceId = keyof typeof SOURCES;
