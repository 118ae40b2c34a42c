export const RING_COLORS = [
  {name: 'Sky', colorHex: '#00AEEF'},
  {name: 'Magenta', colorHex: '#AE1C8B'},
  {name: 'Amber', colorHex: '#F3AA3C'},
  {name: 'Teal', colorHex: '#00967C'},
  {name: 'Violet', colorHex: '#5C2E91'},
  {name: 'Red', colorHex: '#EA1D28'},
  {name: 'Blue', colorHex: '#2757A8'},
  {name: 'Rose', colorHex: '#F48491'},
] as const;
