import { act, render, screen } from '@testing-library/react-native';
import { phone } from '../../tests/native/phone.js';
import CameraView from './CameraView';
import { coverBox } from './camera/frames.js';

const EAN = '7801234567894';

let frames;
let status;

function Scanner(props) {
  return (
    <CameraView
      active
      torch={false}
      onFrame={frame => frames.push(frame)}
      onStatus={next => (status = next)}
      {...props}
    />
  );
}

async function open(props) {
  frames = [];
  render(<Scanner {...props} />);
  await act(async () => {});
}

const valuesSeen = () => frames.map(({ codes }) => codes.map(c => c.value));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['ios', 'android'])('the %s reader', reader => {
  beforeEach(() => {
    phone.camera.reader = reader;
  });

  test('gives boxes as fractions of the upright, cropped preview', async () => {
    await open();
    await phone.camera.show({ value: EAN, x: 0.25, y: 0.8 }, { ms: 50 });
    expect(frames[0].codes).toEqual([
      {
        value: EAN,
        format: 'ean-13',
        box: {
          x: expect.closeTo(0.05),
          y: expect.closeTo(0.75),
          width: expect.closeTo(0.4),
          height: expect.closeTo(0.1),
        },
      },
    ]);
  });

  test('reads all nine formats, with raw values', async () => {
    const codes = [
      { value: EAN, format: 'ean-13' },
      { value: '96385074', format: 'ean-8' },
      { value: '036000291452', format: 'upc-a' },
      { value: '01234565', format: 'upc-e' },
      { value: '10AB\x1d21C', format: 'code-128' },
      { value: 'FER-0012', format: 'code-39' },
      { value: '17805550001114', format: 'itf' },
      { value: '\x1d010780555000111710L42', format: 'data-matrix' },
      { value: ` ${'é'.repeat(300)}\n`, format: 'qr' },
    ];
    await open();
    await phone.camera.show(codes, { ms: 50 });
    const upcA = reader === 'ios' ? '0036000291452' : '036000291452';
    expect(valuesSeen()[0]).toEqual(
      codes.map(code => (code.format === 'upc-a' ? upcA : code.value)),
    );
    expect(frames[0].codes.slice(-3).map(code => code.format)).toEqual([
      'itf',
      'data-matrix',
      'qr',
    ]);
  });

  test('leaves out codes beyond the preview, and codes with no text', async () => {
    await open();
    await phone.camera.show(
      ['A', { value: 'B', x: 1.05 }, { value: undefined, format: 'qr' }],
      { ms: 50 },
    );
    expect(valuesSeen()).toEqual([['A']]);
  });

  test('sends no empty frame while a code is held, and a steady run after', async () => {
    await open();
    await phone.camera.show('A', { ms: 3000 });
    expect(valuesSeen()).toEqual(Array(60).fill(['A']));

    frames = [];
    await phone.camera.showNothing(1000);
    expect(valuesSeen().flat()).toEqual([]);
    expect(frames.length).toBeGreaterThanOrEqual(8);
  });

  test('sends nothing while interrupted', async () => {
    await open();
    await phone.camera.send('onInterruptionStarted');
    await phone.camera.showNothing(1000);
    expect(frames).toEqual([]);
    expect(status.state).toBe('starting');
  });
});

test('a wide picture on a tall view keeps its centre', () => {
  const box = { x: 540, y: 310, width: 200, height: 100 };
  expect(
    coverBox(box, { width: 1280, height: 720 }, { width: 200, height: 360 }),
  ).toEqual({ x: 50, y: 155, width: 100, height: 50 });
});

test.each([
  [
    'being inactive',
    () => screen.rerender(<Scanner torch zoomed active={false} />),
    () => screen.rerender(<Scanner torch zoomed />),
  ],
  [
    'the background',
    () => phone.setAppState('background'),
    () => phone.setAppState('active'),
  ],
])(
  'after %s it scans again as it was, lit and zoomed',
  async (_, leave, comeBack) => {
    await open({ torch: true, zoomed: true });
    expect(status).toEqual({ state: 'running', hasTorch: true, hasZoom: true });

    leave();
    expect(status.state).toBe('starting');
    expect(phone.camera).toMatchObject({ isRunning: false, torch: false });

    comeBack();
    await phone.camera.show('A', { ms: 50 });
    expect(valuesSeen()).toEqual([['A']]);
    expect(phone.camera).toMatchObject({ torch: true, zoom: 2 });
  },
);

test('it zooms out again', async () => {
  await open({ zoomed: true });
  screen.rerender(<Scanner />);
  expect(phone.camera.zoom).toBe(1);
});

test('a camera that cannot zoom says so, and runs', async () => {
  phone.camera.maxZoom = 1;
  await open({ zoomed: true });
  expect(status).toMatchObject({ state: 'running', hasZoom: false });
});

test('the torch is relit after an interruption', async () => {
  await open({ torch: true });
  await phone.camera.send('onInterruptionStarted');
  phone.camera.torch = false;
  await phone.camera.send('onInterruptionEnded');
  expect(phone.camera.torch).toBe(true);
});

test('it asks for permission only once it is active', async () => {
  phone.camera.permission = 'unasked';
  await open({ active: false });
  expect(phone.camera.timesAsked).toBe(0);
  screen.rerender(<Scanner />);
  await act(async () => {});
  expect(status.state).toBe('running');
});

test("Android's first refusal, which allows another question, is a refusal", async () => {
  Object.assign(phone.camera, { permission: 'unasked', answer: 'unasked' });
  await open();
  expect(status.state).toBe('denied');
  expect(phone.camera.timesAsked).toBe(1);
});

test('it starts when the user returns from allowing it in settings', async () => {
  phone.camera.permission = 'denied';
  await open();
  expect(status.state).toBe('denied');
  phone.setAppState('background');
  phone.camera.permission = 'granted';
  phone.setAppState('active');
  expect(status.state).toBe('running');
});

test('a missing or failed camera is unavailable', async () => {
  await open();
  await phone.camera.send('onError');
  await phone.camera.send('onStopped');
  expect(status.state).toBe('unavailable');

  screen.unmount();
  phone.camera.present = false;
  await open();
  expect(status.state).toBe('unavailable');
});
