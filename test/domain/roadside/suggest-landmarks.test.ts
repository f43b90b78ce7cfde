import { createLandmarkSuggester } from '@vos/domain/roadside/suggest-landmarks';

const CENTRES = [
  { id: 'baner', name: 'Tarang Service Baner', city: 'Pune', lat: 18.56, lng: 73.78 },
  { id: 'nashik', name: 'Tarang Service Nashik', city: 'Nashik', lat: 19.99, lng: 73.79 },
];
const suggestLandmarks = createLandmarkSuggester(CENTRES, 'en');

test.each(['baner', 'behind Tarang service Baner', 'Banner road'])(
  '%s suggests the service centre',
  (text) => {
    expect(suggestLandmarks(text)[0]).toEqual({
      id: 'baner',
      label: 'Tarang Service Baner, Pune',
      lat: 18.56,
      lng: 73.78,
    });
  },
);

test("a town's name suggests the town, not the centre that is named after it", () => {
  expect(suggestLandmarks('Nashik')[0].label).toBe('Nashik, Maharashtra');
});

test('a centre that is named after its town is found by its whole name', () => {
  expect(suggestLandmarks('Tarang Service Nashik')[0].id).toBe('nashik');
});

test('towns are labelled in Hindi where the name is known', () => {
  expect(createLandmarkSuggester([], 'hi')('Bombay')[0].label).toBe('मुंबई, महाराष्ट्र');
});
