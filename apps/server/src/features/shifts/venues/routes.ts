import { fields, venueEditForm, venueForm } from '@single-shift/rules';
import { z } from 'zod';
import { asOnePage, pageSchema } from '../../../platform/db/page.ts';
import { idParams, route } from '../../../platform/http/route.ts';
import { createVenue } from './create.ts';
import { editVenue } from './edit.ts';
import { listAreas, listVenues, readVenue, venueQuery, venueSchema } from './view.ts';

export const venueRoutes = [
  route({
    method: 'GET',
    url: '/areas',
    summary: "All of a prefecture's areas that have a venue",
    access: 'worker',
    query: z.object({ prefecture: fields.prefecture }),
    reply: pageSchema(z.string()),
    handle: ({ db }, { query }) => listAreas(db, query.prefecture).then(asOnePage),
  }),
  route({
    method: 'GET',
    url: '/staff/venues',
    summary: 'Venues by name',
    access: 'staff',
    query: venueQuery,
    reply: pageSchema(venueSchema),
    handle: ({ db }, { query }) => listVenues(db, query),
  }),
  route({
    method: 'GET',
    url: '/staff/venues/:id',
    summary: 'One venue',
    access: 'staff',
    params: idParams,
    reply: venueSchema,
    handle: ({ db }, { params }) => readVenue(db, params.id),
  }),
  route({
    method: 'POST',
    url: '/staff/venues',
    summary: 'Add a venue',
    access: 'coordinator',
    body: venueForm,
    reply: venueSchema,
    status: 201,
    handle: async (context, { body }) => readVenue(context.db, await createVenue(context, body)),
  }),
  route({
    method: 'PUT',
    url: '/staff/venues/:id',
    summary: 'Edit a venue, telling its booked workers',
    access: 'coordinator',
    params: idParams,
    body: venueEditForm,
    reply: venueSchema,
    handle: async (context, { params, body }) =>
      readVenue(context.db, await editVenue(context, params.id, body)),
  }),
];
