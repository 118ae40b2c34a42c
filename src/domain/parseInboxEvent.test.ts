import swiftEvents from '../../test/fixtures/devices/events.json';
import {parseInboxEvent} from './parseInboxEvent';

const {widgetLog, watchReset} = swiftEvents;

it.each([widgetLog, watchReset])(
  'parses the $type that Swift writes',
  event => {
    expect(parseInboxEvent(JSON.stringify(event))).toEqual(event);
  },
);

it('drops unknown fields', () => {
  const json = JSON.stringify({...widgetLog, startValue: 20});

  expect(parseInboxEvent(json)).toEqual(widgetLog);
});

it.each(['', '{"type":"log"', 'null', '[]', '"log"'])(
  'rejects the content %j',
  json => {
    expect(parseInboxEvent(json)).toBeNull();
  },
);

it.each([
  {type: 'undo'},
  {type: 'reset'},
  {id: ''},
  {ringId: 7},
  {day: undefined},
  {day: '2027-02-30'},
  {day: '0027-01-04'},
  {at: '2027-01-04T10:00:00Z'},
  {at: 'yesterday'},
  {device: 'tablet'},
  {delta: '10'},
  {delta: null},
  {delta: 1e300},
])('rejects a log entry with %p', overrides => {
  const json = JSON.stringify({...widgetLog, ...overrides});

  expect(parseInboxEvent(json)).toBeNull();
});
