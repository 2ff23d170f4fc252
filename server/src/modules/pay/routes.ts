import { payRoutes } from '@gig/core/pay/routes';
import type { Api } from '../../platform/http/api.ts';
import { asJson } from '../../platform/longReads/readers.ts';
import { asWritten, joinJsonObjects } from '../../platform/longReads/threads.ts';
import { closePeriod, startPayroll } from './closing.ts';
import { listPeriods } from './closings.ts';
import { fileReads, servePayFiles } from './files/routes.ts';
import { listNearOvertime } from './nearOvertime.ts';
import { readPayroll, readPersonalPay } from './payroll.ts';
import { approveAll, draftAll, waiveAll } from './settling.ts';
import { inSteps } from './steps.ts';

export const longReads = {
  ...fileReads,
  payroll: asJson(readPayroll),
  personalPay: asJson(readPersonalPay),
  nearOvertime: asJson(async (reading) => ({ items: await listNearOvertime(reading) })),
};

export function servePay(api: Api): void {
  const { modules } = api.services;
  servePayFiles(api);
  // Always in a thread, which reads the figures from one snapshot.
  api.read(payRoutes.read, async (reading, { query }) => {
    const halves = (await api.longReads.costs.areHigh(reading)) ? (['rest', 'rows'] as const) : [undefined];
    const parts = await api.longReads.inThreads(
      longReads.payroll,
      reading,
      halves.map((half) => ({ ...query, half })),
    );
    return asWritten(reading, parts.reduce(joinJsonObjects));
  });
  api.read(payRoutes.periods, listPeriods);
  api.read(payRoutes.person, (reading, { query }) =>
    api.longReads.byCost(longReads.personalPay, reading, query),
  );
  api.read(payRoutes.nearOvertime, (reading) =>
    api.longReads.byCost(longReads.nearOvertime, reading, undefined),
  );

  api.writeInParts(payRoutes.approve, ({ body }) => inSteps((writing) => approveAll(writing, body, modules)));
  api.writeInParts(payRoutes.draft, ({ body }) => inSteps((writing) => draftAll(writing, body)));
  api.writeInParts(payRoutes.waive, ({ body }) => inSteps((writing) => waiveAll(writing, body)));
  api.writeInParts(payRoutes.close, ({ body }) => inSteps((writing) => closePeriod(writing, body)));
  api.writeInParts(payRoutes.start, ({ body }) => inSteps((writing) => startPayroll(writing, body)));
}
