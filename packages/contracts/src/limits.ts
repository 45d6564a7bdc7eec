export const limits = {
  holdings: 1000,
  watchedStocks: 300,
  symbolsPerQuoteCall: 100,
  messageCharacters: 2000,
  noteCharacters: 500,
  searchCharacters: 60,
  displayNameCharacters: 30,
  imageBytes: 10 * 1024 * 1024,
  imagePixels: 40_000_000,
  jsonBytes: 256 * 1024,
} as const;
