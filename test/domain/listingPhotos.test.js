import { addPhotos, movePhoto, requeueExpiredPhotos } from '../../app/domain/listingPhotos';

const HOUR_MS = 60 * 60 * 1000;

test('no more than ten photos are kept', () => {
  const uris = Array.from({ length: 12 }, (_, index) => `file:///${index}.jpg`);

  expect(addPhotos([], uris)).toHaveLength(10);
});

test('a photo that is picked again is not added twice', () => {
  expect(addPhotos([{ uri: 'a', id: '1' }], ['a'])).toEqual([{ uri: 'a', id: '1' }]);
});

test('moving a photo keeps the order of the others', () => {
  const photos = [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }];

  expect(movePhoto(photos, 'c', 0).map((photo) => photo.uri)).toEqual(['c', 'a', 'b']);
});

test('only an upload that the server has deleted is queued again', () => {
  const recentPhoto = { uri: 'a', id: '1', uploadedAt: Date.now() - HOUR_MS };
  const expiredPhoto = { uri: 'b', id: '2', uploadedAt: Date.now() - 25 * HOUR_MS };

  expect(requeueExpiredPhotos([recentPhoto, expiredPhoto])).toEqual([recentPhoto, { uri: 'b' }]);
});
