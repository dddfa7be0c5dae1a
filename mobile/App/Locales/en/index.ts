import app from './app.json';
import bluetooth from './bluetooth.json';
import delivery from './delivery.json';
import history from './history.json';
import rest from './rest.json';

/** The areas are merged deeply, so each can add to a shared branch such as `errors`. */
export const englishAreas = [app, bluetooth, delivery, history, rest];

export type Texts = typeof app & typeof bluetooth & typeof delivery & typeof history & typeof rest;
