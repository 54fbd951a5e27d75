export const surfaces = {
  page: '#202537',
  panel: '#2C334B',
  disc: '#3B425E',
  light: '#FBFBFB',
  avatar: '#C44408',
  scrim: 'rgba(12, 14, 24, 0.72)',
  cardBand: 'rgba(255, 255, 255, 0.12)',
} as const;

export const edges = {hairline: '#404D7A', box: '#5D6990', field: '#6B7BB1'} as const;

export const tones = {
  plain: '#FBFBFB',
  muted: '#B4B7C2',
  link: '#A99EF8',
  good: '#00C249',
  caution: '#FF9900',
  bad: '#FF8552',
  waiting: '#5AAAFF',
  closed: '#B3B3B3',
  onLight: '#303030',
  linkOnLight: '#5B46EC',
} as const;

export type Tone = keyof typeof tones;

export const gradients = {
  button: ['#5A5EF4', '#7C40E8'],
  bar: ['#8E92FF', '#B388F5'],
  chosenBar: ['#8E92FF', '#7C40E8'],
  card: ['#4347E1', '#4C16AE'],
  blockedCard: ['#555D80', '#343B57'],
  hotlistedCard: ['#70392F', '#3A2530'],
  sheen: ['rgba(255, 255, 255, 0)', 'rgba(255, 255, 255, 0.07)', 'rgba(255, 255, 255, 0)'],
} as const;
