import { execSync } from 'node:child_process';

export const CHROMIUM =
  process.env.CHROMIUM ??
  execSync('command -v chromium', { encoding: 'utf8' }).trim();

/** The system's Chromium, with a camera that plays the film at `filmPath` on a loop. */
export const launchOptions = (filmPath, cameraAllowed = true) => ({
  executablePath: CHROMIUM,
  args: [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${filmPath}`,
    `--use-fake-ui-for-media-stream${cameraAllowed ? '' : '=deny'}`,
  ],
});
