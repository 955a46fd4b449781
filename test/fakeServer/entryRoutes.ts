import {evaluatePassScan, passScanSchema} from '@curbmark/domain/passScan';

export function registerEntryRoutes(server, listRecords) {
  const responsesByScanId = new Map();

  function decideScan(scan) {
    const passes = listRecords('passes');
    const candidates = passes.map(pass => ({
      revokedAt: null,
      usedAt: null,
      ...pass,
      event: listRecords('events').find(({id}) => id === pass.eventId),
    }));
    const {pass, verdict} = evaluatePassScan(scan, candidates, scan.usedAt);
    const isEarlierAdmission = scan.localResult === 'admit' && scan.usedAt < verdict.usedAt;
    if (verdict.result !== 'admit' && !isEarlierAdmission) {
      return verdict;
    }
    Object.assign(
      passes.find(({id}) => id === pass.id),
      {usedAt: scan.usedAt, usedByDeviceId: scan.deviceId},
    );
    return {result: 'admit'};
  }

  server.post('/passes/use', (request, reply) => {
    const scan = passScanSchema.parse(request.body);
    const response = (scan.id && responsesByScanId.get(scan.id)) || {
      ...decideScan(scan),
      passCode: scan.code,
      version: 0,
    };
    responsesByScanId.set(scan.id, response);
    reply.status(response.result === 'alreadyUsed' ? 409 : 200).send(response);
  });
}
