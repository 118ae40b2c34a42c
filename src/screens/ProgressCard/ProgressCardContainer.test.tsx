import {screen} from '@testing-library/react-native';
import {captureRef} from 'react-native-view-shot';
import {renderApp} from '../../../test/support/renderApp';
import {seedDayValues} from '../../../test/support/seedRings';
import {pressButton} from '../../../test/support/userActions';

// Capturing needs the library's native module.
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

describe('the progress card', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({
      rings: [{}],
      seed: testStore =>
        seedDayValues(testStore, 'pushups', ['2027-01-03', '2027-01-04']),
    });
    await pressButton('Pushups');
    await pressButton('Share progress card');
  });

  it('shows the value, the streak and the date', async () => {
    expect(await screen.findByText('50 of 50 reps')).toBeOnTheScreen();
    expect(screen.getByText('2-day streak')).toBeOnTheScreen();
    expect(screen.getByText('January 4, 2027')).toBeOnTheScreen();
  });

  it('shares the captured bytes as a PNG file', async () => {
    captureRef.mockResolvedValue(Buffer.from(PNG_SIGNATURE).toString('base64'));

    await pressButton('Share');

    expect(app.services.files.sharedFiles).toEqual([
      {
        fileName: 'circlet-progress-2027-01-04.png',
        mimeType: 'image/png',
        bytes: new Uint8Array(PNG_SIGNATURE),
      },
    ]);
  });

  it('says why a capture failed', async () => {
    captureRef.mockRejectedValue(new Error('Out of memory'));

    await pressButton('Share');

    expect(
      await screen.findByText(
        'Couldn’t share your progress card. (Out of memory)',
      ),
    ).toBeOnTheScreen();
  });
});
