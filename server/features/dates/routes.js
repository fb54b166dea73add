import { Type } from 'typebox';
import { memberOf } from '../../platform/http/access.js';
import { IdParams, NoContent } from '../../platform/http/schemas.js';
import { calendarFile } from './calendar.js';
import { answerCheckIn, findOpenCheckIn, requireCheckIn } from './checkIns.js';
import {
  acceptDate,
  dropDate,
  findPlan,
  noPlan,
  proposeDate,
  readDate,
  toDatePlan,
} from './plans.js';
import { CheckInAnswers, DateCheckIn, DateOverview, DatePlan, DateProposal } from './schemas.js';
import { isDateSuggested, requireSide, updateSide } from './sides.js';

/** @type {import('../index.js').Routes} */
export function dateRoutes(api, { scope, transact }) {
  api.get('/matches/:id/date', {
    schema: {
      summary: 'The date that is proposed or agreed; 404 if there is none',
      params: IdParams,
      response: { 200: DatePlan },
    },
    async handler(request) {
      const plan = await transact((tx) => readDate(tx, memberOf(request).id, request.params.id));
      if (!plan) throw noPlan();
      return plan;
    },
  });

  api.put('/matches/:id/date', {
    schema: {
      summary: 'Propose a date, or another in its place',
      params: IdParams,
      body: DateProposal,
      response: { 200: DatePlan },
    },
    handler: (request) =>
      transact((tx) => proposeDate(tx, memberOf(request).id, request.params.id, request.body)),
  });

  api.post('/matches/:id/date/accept', {
    schema: {
      summary: 'Agree to the place and time given, or else to the plan as I last fetched it',
      params: IdParams,
      body: Type.Partial(DateProposal),
      response: { 200: DatePlan },
    },
    handler: (request) =>
      transact((tx) => acceptDate(tx, memberOf(request).id, request.params.id, request.body)),
  });

  api.delete('/matches/:id/date', {
    schema: {
      summary: 'Decline, withdraw or cancel the date',
      params: IdParams,
      response: { 204: NoContent },
    },
    async handler(request, reply) {
      await transact((tx) => dropDate(tx, memberOf(request).id, request.params.id));
      return reply.code(204).send(null);
    },
  });

  api.get('/matches/:id/date.ics', {
    schema: {
      summary: 'The agreed date as an iCalendar file',
      params: IdParams,
      produces: ['text/calendar'],
      response: { 200: Type.String() },
    },
    async handler(request, reply) {
      const file = await calendarFile(scope(), memberOf(request).id, request.params.id);
      reply.header('content-disposition', 'attachment; filename="date.ics"');
      return reply.type('text/calendar; charset=utf-8').send(file);
    },
  });

  api.get('/matches/:id/date/overview', {
    schema: {
      summary: 'What is pinned above a chat: the plan, the suggestion of one, or a question',
      params: IdParams,
      response: { 200: DateOverview },
    },
    async handler(request) {
      const reading = scope();
      const side = await requireSide(reading, memberOf(request).id, request.params.id);
      const plan = await findPlan(reading, side.matchId);
      return {
        plan: plan ? toDatePlan(plan) : null,
        isSuggested: await isDateSuggested(reading, side),
        checkInId: await findOpenCheckIn(reading, side),
      };
    },
  });

  api.post('/matches/:id/date/suggestion/seen', {
    schema: {
      summary: 'A date was suggested to me, and need not be again',
      params: IdParams,
      response: { 204: NoContent },
    },
    async handler(request, reply) {
      const side = await requireSide(scope(), memberOf(request).id, request.params.id);
      await updateSide(scope(), side, { wasSuggested: true });
      return reply.code(204).send(null);
    },
  });

  api.get('/date-check-ins/:id', {
    schema: {
      summary: 'My private question about a past date',
      params: IdParams,
      response: { 200: DateCheckIn },
    },
    handler: (request) => requireCheckIn(scope(), memberOf(request).id, request.params.id),
  });

  api.put('/date-check-ins/:id', {
    schema: {
      summary: 'Say whether we met and whether I felt safe. The other person never learns it',
      params: IdParams,
      body: CheckInAnswers,
      response: { 200: DateCheckIn },
    },
    handler: (request) =>
      transact((tx) => answerCheckIn(tx, memberOf(request).id, request.params.id, request.body)),
  });
}
