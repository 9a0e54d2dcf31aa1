// What the user hears and reads. What gets counted is tested on SQLite, in db/count/scanTasks.test.js.
import { countFlow, isWrite } from './countFlow.js';
import { blankDraft, draftWithKey } from './entries.js';

const SOAP = { id: 'soap', name: 'Soap' };
const matchOf = packSize => ({ item: SOAP, code: 'stored', packSize });
const offerOf = (reason, packSize) => ({ ...matchOf(packSize), reason });
const CATALOGUE = {
  soap: { matches: [matchOf(1)] },
  six: { matches: [matchOf(6)] },
  case: { matches: [matchOf(null)] },
  shared: { matches: [matchOf(1), matchOf(1)] },
  inName: { offers: [offerOf('name', 1)] },
  nearMiss: { offers: [offerOf('name', 1), offerOf('case', null)] },
};

const scan = (code, rest) => ({ type: 'scan', code, ...rest });
const key = text => ({ type: 'key', key: text });
const edit = (field, text) => ({ type: 'edit', field, text });
const tap = (type, rest) => ({ type, ...rest });

/** Plays the events. Each entry of `log` is a write, or a notice as `sound/words subject: error`. */
function play(events, { continuous, asksNames = true, failing } = {}) {
  const played = { question: null, log: [], notices: [] };
  const catalogue = { ...CATALOGUE };
  function resultOf({ name, code, quantity }) {
    if (name === 'pick') {
      catalogue[code] = CATALOGUE.soap;
    }
    const results = {
      lookUp: { matches: [], offers: [], asksNames, ...catalogue[code] },
      readRow: SOAP,
      link: 7,
    };
    return results[name] ?? (quantity < 0 ? null : { change: {} });
  }
  function handle(event) {
    const settings = { continuous, decimals: 2 };
    const { question, notice, task } = countFlow(
      played.question,
      event,
      settings,
    );
    played.question = question;
    if (notice) {
      const { sound, say, subject, error } = notice;
      const words = say ? `/${say} ${subject}` : '';
      played.log.push(
        `${sound ?? ''}${words}${error ? `: ${error.code}` : ''}`,
      );
      played.notices.push(notice);
    }
    if (task && isWrite(task)) {
      const { name, quantity, scan: { step } = {} } = task;
      const parts = [name, quantity / 1000, step && `in step ${step}`];
      played.log.push(parts.filter(Boolean).join(' '));
    }
    if (task) {
      handle(
        task.name === failing
          ? { type: 'failed', task, error: { code: 'diskFull' } }
          : { type: 'done', task, result: resultOf(task) },
      );
    }
  }
  events.forEach((event, id) => handle({ id, ...event }));
  return played;
}

const CONTINUOUS = { continuous: true };

// prettier-ignore
test.each([
  ['a blank scan is nothing', [scan(' \n')], {}, [], undefined],
  ['a plain count only beeps', [scan('soap')], CONTINUOUS, ['add 1', 'counted'], undefined],
  ['a pack says so', [scan('six')], CONTINUOUS, ['add 6', 'counted/counted Soap'], undefined],
  ['a tap on a line is silent', [tap('open'), tap('cancel')], {}, [], undefined],
  ['a number that is cancelled is announced', [tap('open'), key('5'), tap('cancel')], {}, ['/dropped Soap'], undefined],
  ['a number that the next scan saves is shown', [tap('open'), edit('', '5'), scan('soap')], {}, ['set 5', 'counted/counted Soap', 'found'], 'quantity'],
  ['the lesser button saves too', [scan('six'), key('2'), tap('save', { action: 'set' })], {}, ['found', 'set 12', 'counted'], undefined],
  ['Enter on an invalid number fails aloud', [tap('open'), key('x'), key('Enter')], {}, ['failed'], 'quantity'],
  ['spaces are nothing typed', [scan('soap'), key(' '), scan('soap'), key(' '), tap('tapOutside')], {}, ['found', '/notCounted Soap', 'found', '/notCounted Soap'], undefined],
  ['−1 at 0 counts nothing', [scan('soap'), tap('step', { by: -1 }), tap('cancel')], {}, ['found', 'add -1', '/notCounted Soap'], undefined],
  ['nor does it cancel a +1', [scan('soap'), tap('step', { by: 1 }), tap('step', { by: -1 }), tap('cancel')], {}, ['found', 'add 1', 'add -1'], undefined],
  ['+1 adds a pack while the sheet counts packs', [scan('six'), tap('step', { by: 1 })], {}, ['found', 'add 6'], 'quantity'],
  ['Enter on an empty sheet saves nothing', [tap('open'), key('Enter')], {}, [], 'quantity'],
  ['Enter saves quick-create once something is typed', [scan('new'), key('Enter'), key('24'), key('Enter')], {}, ['unknown', 'create 24', 'counted'], undefined],
  ['a number replaces the 1 of an item that was not asked about', [scan('new'), key('24'), key('Enter')], { asksNames: false }, ['create 1', 'counted', 'set 24', 'counted'], undefined],
  ['an answer with no question is nothing', [tap('save'), tap('cancel', { to: 3 })], {}, [], undefined],
  ['Remove says so', [tap('open'), tap('remove')], {}, ['remove', '/removed Soap'], undefined],
  ['an invalid entry fails the scan once', [tap('open'), key('x'), scan('new')], CONTINUOUS, ['failed/notCounted new: answerFirst'], 'quantity'],
  ['a menu lets no question open', [scan('soap', { isCovered: true })], {}, ['failed/notCounted Soap: answerFirst'], undefined],
  ['a tally is told, and counted with the pick', [scan('shared'), scan('shared'), tap('pick')], CONTINUOUS, ['unknown', 'found/tallied shared', 'pick', 'add 2', 'counted'], undefined],
  ['a count joins its link’s step', [scan('case'), tap('cancel'), scan('new'), edit('barcode', 'soap'), edit('price', 'x'), tap('link', { item: SOAP })], CONTINUOUS, ['unknown', '/notCounted Soap', 'unknown', 'link', '/linked Soap', 'add 1 in step 7', 'counted'], undefined],
  ['Link refuses a bad quantity', [scan('new'), edit('quantity', 'x'), tap('link', { item: SOAP })], {}, ['unknown', 'failed'], 'create'],
  ['Link’s search takes no keys, and stays for a scan', [scan('new'), key('5'), tap('showLinking', { isLinking: true }), key('Enter'), scan('soap')], {}, ['unknown', 'failed/notCounted Soap: answerFirst'], 'create'],
  ['an offered case asks its size before it is linked', [scan('nearMiss'), tap('takeOffer', { offer: offerOf('case', null) })], { asksNames: false }, ['unknown'], 'pack'],
  ['a code in a name is not asked about after "stop asking"', [scan('inName')], { asksNames: false }, ['create 1', 'counted'], 'quantity'],
  ['Save needs a name', [scan('new'), tap('create')], {}, ['unknown', 'failed'], 'create'],
  ['a name of spaces is unnamed', [scan('new'), edit('name', ' '), scan('soap')], {}, ['unknown', 'create 1', 'counted/counted new', 'found'], 'quantity'],
  ['an item from a search is saved by the next scan', [tap('addItem', { name: 'Nails' }), scan('soap')], {}, ['create 1', 'counted/counted Nails', 'found'], 'quantity'],
  ['with no code it needs its name', [tap('addItem', { name: '' }), scan('new')], CONTINUOUS, ['failed/notCounted new: answerFirst'], 'create'],
  ['a search cannot replace a question', [scan('soap'), tap('addItem', { name: 'Nails' })], {}, ['found'], 'quantity'],
  ['an answer reaches only its own question', [scan('new'), tap('cancel', { to: 9 }), tap('nameLater', { to: 0 })], {}, ['unknown', 'create 1', 'counted'], undefined],
  ['a count that is not saved fails aloud', [scan('soap')], { ...CONTINUOUS, failing: 'add' }, ['add 1', 'failed/notCounted Soap: diskFull'], undefined],
  ['quick-create shows its own failure', [scan('new'), tap('nameLater')], { failing: 'create' }, ['unknown', 'create 1', 'failed'], 'create'],
  ['a pick that is not saved stays', [scan('shared'), tap('pick')], { failing: 'pick' }, ['unknown', 'pick', 'failed/notSaved undefined: diskFull'], 'pick'],
])('%s', (name, events, options, log, kind) => {
  const played = play(events, options);
  expect(played.log).toEqual(log);
  expect(played.question?.kind).toBe(kind);
});

test.each([scan('soap'), tap('open', { itemId: 'soap' })])(
  'a failure says how to try %j again',
  event =>
    expect(play([event], { failing: 'readRow' }).notices[0].retry).toEqual(
      event,
    ),
);

test('keys are a search only while nothing is asked', () => {
  const { notices } = play([key('h'), key('Enter'), scan('shared'), key('o')]);
  expect(notices).toEqual([{ searchKey: 'h' }, { sound: 'unknown' }]);
});

test('Name later keeps the typed name when it is refused, and the next edit clears the error', () => {
  const events = [scan('new'), key('A'), edit('price', 'x'), tap('nameLater')];
  expect(play(events).question).toMatchObject({
    draft: { name: 'A' },
    error: { field: 'price' },
    isLinking: false,
  });
  expect(play([...events, edit('price', '')]).question.error).toBeNull();
});

test('only a pack’s sheet counts in packs', () => {
  const inPacks = code => play([scan(code)]).question.inPacks;
  expect(['soap', 'six'].map(inPacks)).toEqual([false, true]);
});

test.each([
  [[...'4x12+0.5'], { name: '', quantity: '4x12+0.5' }],
  [[...'7up 2'], { name: '7up 2', quantity: '' }],
  [['x1'], { name: 'x1', quantity: '' }],
  [['2', '5', '0', 'Backspace'], { name: '', quantity: '25' }],
])('the keys %j fill quick-create as %j', (keys, fields) => {
  expect(keys.reduce(draftWithKey, blankDraft())).toEqual({
    barcode: '',
    price: '',
    ...fields,
  });
});
