/** A published source. A source without a DOI is shown without a link. */
export type Source = { citation: string; doi?: string };

export const SOURCES = {
  leidy2015: {
    citation: 'Leidy et al., American Journal of Clinical Nutrition, 2015',
    doi: '10.3945/ajcn.114.084038',
  },
  alKhatib2017: {
    citation: 'Al Khatib et al., European Journal of Clinical Nutrition, 2017',
    doi: '10.1038/ejcn.2016.201',
  },
  tasali2022: {
    citation: 'Tasali et al., JAMA Internal Medicine, 2022',
    doi: '10.1001/jamainternmed.2021.8098',
  },
  ledochowski2015: {
    citation: 'Ledochowski et al., PLoS One, 2015',
    doi: '10.1371/journal.pone.0119278',
  },
  balban2023: {
    citation: 'Balban et al., Cell Reports Medicine, 2023',
    doi: '10.1016/j.xcrm.2022.100895',
  },
  skorkaBrown2015: {
    citation: 'Skorka-Brown et al., Addictive Behaviors, 2015',
    doi: '10.1016/j.addbeh.2015.07.020',
  },
  ruddock2019: { citation: 'Ruddock et al., 2019, PMID 31435639' },
  robinson2013: {
    citation: 'Robinson et al., American Journal of Clinical Nutrition, 2013',
    doi: '10.3945/ajcn.112.045245',
  },
  hunter2018: { citation: 'Hunter et al., Appetite, 2018', doi: '10.1016/j.appet.2017.11.101' },
  scheer2013: { citation: 'Scheer et al., Obesity, 2013', doi: '10.1002/oby.20351' },
  adriaanse2011: {
    citation: 'Adriaanse et al., Appetite, 2011',
    doi: '10.1016/j.appet.2010.10.012',
  },
  bull2020: {
    citation: 'Bull et al. (WHO guidelines), British Journal of Sports Medicine, 2020',
    doi: '10.1136/bjsports-2020-102955',
  },
  lally2010: {
    citation: 'Lally et al., European Journal of Social Psychology, 2010',
    doi: '10.1002/ejsp.674',
  },
} satisfies Record<string, Source>;

export type SourceId = keyof typeof SOURCES;
