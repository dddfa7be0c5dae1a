// A browser handles touches and the keyboard itself, which spares the portal both libraries.
export { Fragment as InputProvider } from 'react';
