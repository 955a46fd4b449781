import {randomUUID} from 'node:crypto';
import {MAX_PHOTO_BYTES} from '@curbmark/domain/photo';
import sharp from 'sharp';
import {createUserClient} from '../../dev/backend/clients';
import {OFFICER} from '../../dev/seed/testLogins';
import {SAMPLE_JPEG} from '../support/evidence';
import {startTestBackend} from '../support/testBackend';

const id = randomUUID();
let client;

beforeEach(async () => {
  client = await createUserClient(await startTestBackend(), OFFICER);
});

function uploadPhoto(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, Buffer.isBuffer(value) ? new Blob([value], {type: 'image/jpeg'}) : value);
  }
  return client.post('/photos', form);
}

function downloadPhoto() {
  return client.get(`/photos/${id}`, {responseType: 'arraybuffer'});
}

function padJpeg(byteCount) {
  return Buffer.concat([SAMPLE_JPEG], byteCount);
}

it('returns the bytes that were uploaded', async () => {
  await uploadPhoto({id, file: SAMPLE_JPEG});

  expect((await downloadPhoto()).data).toEqual(SAMPLE_JPEG);
});

it('accepts the id after the file', async () => {
  expect(await uploadPhoto({file: SAMPLE_JPEG, id})).toMatchObject({status: 200, data: {id}});
});

it('takes the content type from the bytes, not from the client', async () => {
  await uploadPhoto({id, file: await sharp(SAMPLE_JPEG).png().toBuffer()});

  expect((await downloadPhoto()).headers['content-type']).toBe('image/png');
});

it('acknowledges a repeated id and keeps the first content', async () => {
  await uploadPhoto({id, file: SAMPLE_JPEG});

  const {status} = await uploadPhoto({id, file: padJpeg(1000)});

  expect(status).toBe(200);
  expect((await downloadPhoto()).data).toEqual(SAMPLE_JPEG);
});

it('answers 404 for a photo that has not arrived', async () => {
  expect((await downloadPhoto()).status).toBe(404);
});

it.each([
  [MAX_PHOTO_BYTES, 200],
  [MAX_PHOTO_BYTES + 1, 413],
  [2 * MAX_PHOTO_BYTES, 413],
])('answers a file of %i bytes with %i', async (byteCount, expectedStatus) => {
  expect((await uploadPhoto({id, file: padJpeg(byteCount)})).status).toBe(expectedStatus);
});

it.each([
  ['no id', {file: SAMPLE_JPEG}, 'id: '],
  ['a NUL character in the id', {id: `${id}\0`, file: SAMPLE_JPEG}, 'id: '],
  ['no file', {id}, 'file: expected a file part'],
  ['text in place of the file', {id, file: 'photo.jpg'}, 'file: expected a file part'],
  ['an empty file', {id, file: Buffer.alloc(0)}, 'file: expected a JPEG or PNG image'],
  ['a web page', {id, file: Buffer.from('<html></html>')}, 'file: expected a JPEG or PNG image'],
])('answers 422 to a form with %s', async (description, fields, message) => {
  expect(await uploadPhoto(fields)).toMatchObject({
    status: 422,
    data: {message: expect.stringContaining(message)},
  });
});

it.each([
  ['JSON', 'application/json', '{}'],
  ['multipart without a boundary', 'multipart/form-data', 'text'],
  ['multipart without parts', 'multipart/form-data; boundary=b', 'text'],
  [
    'multipart that ends inside the file',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nbytes',
  ],
])('answers 422 to %s', async (description, contentType, body) => {
  const {status} = await client.post('/photos', body, {headers: {'Content-Type': contentType}});

  expect(status).toBe(422);
});
