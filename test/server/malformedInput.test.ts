import {createApiKeyClient, createUserClient} from '../../dev/backend/clients';
import {OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {buildTicket} from '../support/builders';
import {buildExample, EXAMPLE_ID, listMalformedVariants} from '../support/schemaExamples';
import {buildFeedSession} from '../support/sessionBuilders';
import {startTestBackend} from '../support/testBackend';

/** A feed's rows are validated one by one, so the API description does not constrain them. */
const BODY_EXAMPLES = {'/feeds/sessions': {sessions: [buildFeedSession({spaceNumber: '12'})]}};

jest.setTimeout(300_000);

let operations;

beforeEach(async () => {
  const backend = await startTestBackend();
  const feed = await createApiKeyClient(backend, 'feed');
  const supervisor = await createUserClient(backend, SUPERVISOR);
  const officer = await createUserClient(backend, OFFICER);
  await supervisor.post('/tickets', buildTicket({id: EXAMPLE_ID, officerId: SUPERVISOR.id}));
  await supervisor.put(`/reference/events/${EXAMPLE_ID}`, {
    name: 'Fair',
    startsAt: '2027-01-08T00:00:00Z',
    endsAt: '2027-01-10T00:00:00Z',
  });
  const {paths} = (await supervisor.get('/docs/json')).data;
  delete paths['/auth/sign-out'];

  operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, {description, parameters = [], requestBody}]) => {
      const bodySchema = requestBody?.content['application/json']?.schema;
      const queryEntries = parameters
        .filter(parameter => parameter.in === 'query')
        .map(({name, schema}) => [name, buildExample(schema, name)]);
      const client = {'Access: feed': feed, 'Access: officer': officer}[description] ?? supervisor;
      return {
        route: `${method} ${path}`,
        canHaveBody: ['post', 'put', 'patch'].includes(method),
        example: {
          ...(path.includes('{') && {id: EXAMPLE_ID}),
          ...(queryEntries.length > 0 && {query: Object.fromEntries(queryEntries)}),
          ...(bodySchema && {body: BODY_EXAMPLES[path] ?? buildExample(bodySchema)}),
        },
        sendRequest({
          id = EXAMPLE_ID,
          query,
          body,
          data = JSON.stringify(body ?? {}),
          contentType = 'application/json',
        }) {
          const url = path.replace(/{\w+}/, encodeURIComponent(String(id).toWellFormed()));
          return client.request({
            method,
            url,
            params: new URLSearchParams(query ?? {}),
            data,
            headers: {'Content-Type': contentType},
            transformRequest: [],
          });
        },
      };
    }),
  );
});

it('answers no malformed field, parameter or ID with a server error', async () => {
  const serverErrors = [];

  for (const {route, example, sendRequest} of operations) {
    for (const {change, value} of listMalformedVariants(example)) {
      // An upload with a known ID would be ignored before it reached the database.
      if (value.body?.id === EXAMPLE_ID) {
        value.body.id = crypto.randomUUID();
      }
      // A 401 or a 403 would mean that the input never reached the route.
      const {status, data} = await sendRequest(value);
      if (status >= 500 || ['unauthorized', 'forbidden'].includes(data.code)) {
        serverErrors.push(`${route}: ${change} gave ${status}`);
      }
    }
  }

  expect(serverErrors).toEqual([]);
});

it.each([
  ['application/json', '{"id": '],
  ['application/json', '['.repeat(100_000)],
  ['application/xml', '<ticket/>'],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\ntruncated',
  ],
])('answers no broken %s body with a server error', async (contentType, data) => {
  for (const {route, sendRequest} of operations.filter(({canHaveBody}) => canHaveBody)) {
    const {status} = await sendRequest({contentType, data});

    expect({route, isServerError: status >= 500}).toEqual({route, isServerError: false});
  }
});

it('refuses an oversized body with status 413', async () => {
  const {sendRequest} = operations.find(({route}) => route === 'post /tickets');

  const response = await sendRequest({body: buildTicket({notes: 'x'.repeat(2 ** 20)})});

  expect(response).toMatchObject({status: 413, data: {code: 'tooLarge'}});
});

it('accepts a JSON content type on a request without a body', async () => {
  const {sendRequest} = operations.find(({route}) => route === 'delete /reference/zones/{id}');

  expect((await sendRequest({data: ''})).status).toBe(204);
});
