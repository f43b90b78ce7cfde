import { formatPlace, listPlaces } from '@vos/domain/places/places';
import { searchPlaces } from '@vos/domain/places/search-places';
import fc from 'fast-check';

function searchNames(text, language = 'en') {
  return searchPlaces(text).map((place) => formatPlace(place, language));
}

test.each([
  ['Bombay', 'Mumbai, Maharashtra'],
  ['gurugram', 'Gurugram, Haryana'],
  ['Gurgaon', 'Gurugram, Haryana'],
  ['पुणे', 'Pune, Maharashtra'],
  ['Banglore', 'Bengaluru, Karnataka'],
  ['near Lonavala toll', 'Lonavala, Maharashtra'],
  ['Allahābād', 'Prayagraj, Uttar Pradesh'],
  ['  DEHRA-DUN\u200B ', 'Dehradun, Uttarakhand'],
  ['navi mumbai', 'Navi Mumbai, Maharashtra'],
  ['New Delhi', 'New Delhi, Delhi'],
  ['Gorakhpur', 'Gorakhpur, Uttar Pradesh'],
  ['NH48 petrol pump, 5 km before Satara', 'Satara, Maharashtra'],
  ['मुम्बई', 'Mumbai, Maharashtra'],
  ['लोनावला टोल के पास', 'Lonavala, Maharashtra'],
])('%s suggests %s first', (text, expected) => {
  expect(searchNames(text)[0]).toBe(expected);
});

test.each([
  ['हापुड़', 'Hapur'],
  ['रेवाड़ी', 'Rewari'],
  ['सीतापुर', 'Sitapur'],
  ['किशनगढ़', 'Kishangarh'],
])('%s matches the English spelling %s', (text, expected) => {
  expect(searchPlaces(text)[0].name.en).toBe(expected);
});

test.each([
  ['m', 'Mumbai'],
  ['hyd', 'Hyderabad'],
  ['navi m', 'Navi Mumbai'],
  ['लख', 'Lucknow'],
])('the prefix %s suggests the largest town, %s', (text, expected) => {
  expect(searchPlaces(text)[0].name.en).toBe(expected);
});

test('the two Aurangabads are told apart by state', () => {
  expect(searchNames('Aurangabad').slice(0, 2)).toEqual([
    'Aurangabad, Maharashtra',
    'Aurangabad, Bihar',
  ]);
});

test.each(['Aurangabad, Bihar', 'औरंगाबाद बिहार'])('%s ranks the typed state first', (text) => {
  expect(searchNames(text, 'hi')[0]).toBe('औरंगाबाद, बिहार');
});

test.each(['', '  ', '?!', '48', 'xqzw', 'near the petrol pump', 'पेट्रोल पंप के पास'])(
  '"%s" suggests nothing',
  (text) => {
    expect(searchPlaces(text)).toEqual([]);
  },
);

test('a town is found by its displayed name in either language', () => {
  const places = listPlaces();
  fc.assert(
    fc.property(fc.nat(places.length - 1), fc.constantFrom('en', 'hi'), (index, language) => {
      expect(searchPlaces(formatPlace(places[index], language))).toContain(places[index]);
    }),
  );
});

test('any text gives at most maxCount towns', () => {
  const devanagari = fc
    .integer({ min: 0x900, max: 0x97f })
    .map((code) => String.fromCharCode(code));
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: devanagari }));
  fc.assert(fc.property(text, (typedText) => searchPlaces(typedText, 3).length <= 3));
});
