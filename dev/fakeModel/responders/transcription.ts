/** The fake model cannot recognize speech, so every recording gets the same labelled text. */
export const TRANSCRIPT = [
  'This is a sample transcript from the fake model, which cannot hear audio.',
  'Shabbat begins before sunset on Friday with the lighting of candles.',
  'Kiddush is said over wine before the evening meal.',
  'Two loaves of challah recall the double portion of manna.',
  'Havdalah marks the end of the day with wine, spices and a flame.',
].join(' ');
