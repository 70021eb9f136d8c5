import { createSlice } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';

const MAX_QUEUE_LENGTH = 200;

/** The bodies for POST /contact-events that the server has not answered yet, oldest first. */
export const contactQueueSlice = createSlice({
  name: 'contactQueue',
  initialState: [],
  reducers: {
    contactTapped: {
      prepare: ({ channel, firmId, listingId }) => ({
        payload: {
          id: createUuid(),
          at: new Date().toISOString(),
          channel,
          firmId,
          listingId,
        },
      }),
      reducer: (events, { payload: event }) =>
        [...events, event].slice(-MAX_QUEUE_LENGTH),
    },
    contactEventSettled: (events, { payload: eventId }) =>
      events.filter(event => event.id !== eventId),
  },
  selectors: { selectNextContactEvent: events => events[0] },
});

export const { contactEventSettled, contactTapped } = contactQueueSlice.actions;
export const { selectNextContactEvent } = contactQueueSlice.selectors;
