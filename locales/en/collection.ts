export const collection = {
  stickers: 'Stickers',
  bottle: 'Bottle',
  brands: 'Brands',
  allTypes: 'All types',
  allBrands: 'All brands',
  noStickers: 'Your first sticker appears after you log a cup with a photo.',
  noMatch: 'No sticker matches these filters.',
  bottleCount: '{{cups}} / {{capacity}}',
  bottleNumber: 'Bottle #{{index}}',
  bottleLabel: 'Bottle {{index}}: {{cups}} of {{capacity}} cups',
  sealedLabel: 'Bottle {{index}}, sealed: {{cups}} of {{capacity}} cups',
  shelf: 'Shelf',
  emptyShelf: 'At {{capacity}} cups the bottle is sealed and stands here.',
  noBrands: 'A brand appears here after you log a cup with its name.',
  lastVisit: 'Last visit {{day}}',
} as const;

export const photo = {
  title: 'Photo',
  label: 'Photo of the drink',
  camera: 'Camera',
  library: 'Library',
  remove: 'Remove',
  pending: 'Making the sticker',
  stickerFallback: "Couldn't cut out the cup; using the photo.",
  unreadable: 'That picture couldn’t be read. Choose another, or save the drink without one.',
  cameraDenied: 'The app may not use the camera, so it opened your library.',
} as const;

export const receipt = {
  serial: 'No. {{digits}}',
  noBrand: 'Coffee Log',
  noPrice: '–',
  item: 'Item',
  total: 'Total',
  thanks: 'Thank you, come again',
  share: 'Share receipt',
  save: 'Save to photos',
  pdf: 'Save PDF',
  saved: 'Saved to your photos',
  downloaded: 'Downloaded as a picture',
  denied: 'The app may not add to your photos. Share still works.',
} as const;
