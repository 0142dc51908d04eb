// Fails a test that logs an error, such as React's `act` warning. A test that expects one replaces
// `console.error` with a spy.
const {format} = require('node:util');

const printError = console.error;
let currentMessages;

beforeEach(() => {
  // An earlier test's `.catch(console.error)` keeps writing to that test's own array.
  const messages = [];
  currentMessages = messages;
  console.error = (...values) => {
    messages.push(format(...values));
    printError(...values);
  };
});

afterEach(() => {
  if (currentMessages.length > 0) {
    throw new Error(`console.error was called:\n${currentMessages.join('\n')}`);
  }
});
