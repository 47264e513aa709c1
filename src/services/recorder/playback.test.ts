import { seedRecording, startRecorder } from '../../../test/factories/recordings';

jest.useFakeTimers();

async function preparePlayback() {
  const context = await startRecorder();
  const { player, files } = context.services.audio;
  const endAt = async (positionMs: number) => {
    player.listeners?.onProgress(positionMs);
    player.listeners?.onEnd();
    await jest.advanceTimersByTimeAsync(0);
  };
  const recording = await seedRecording(context);
  return { context, playback: context.recorder.playback, player, files, recording, endAt };
}

it('starts at a position that was chosen before playing', async () => {
  const { playback, player, recording } = await preparePlayback();
  await playback.seek(recording, 20_000);

  await playback.toggle(recording);

  expect(player).toMatchObject({ status: 'playing', positionMs: 20_000 });
});

it.each([
  [-5000, 0],
  [90_000, 60_000],
])('limits a seek to %i ms to %i ms', async (positionMs, expectedMs) => {
  const { playback, player, recording } = await preparePlayback();
  await playback.toggle(recording);

  await playback.seek(recording, positionMs);

  expect(player.positionMs).toBe(expectedMs);
});

it('rewinds at the end', async () => {
  const { playback, recording, endAt } = await preparePlayback();
  await playback.toggle(recording);

  await endAt(59_900);

  expect(playback.state.getValue()).toMatchObject({ isPlaying: false, positionMs: 0 });
});

it('keeps the position when a call ends playback', async () => {
  const { playback, recording, endAt } = await preparePlayback();
  await playback.toggle(recording);

  await endAt(25_000);

  expect(playback.state.getValue()).toMatchObject({ isPlaying: false, positionMs: 25_000 });
});

it('stays paused when the speed changes', async () => {
  const { playback, player, recording } = await preparePlayback();
  await playback.toggle(recording);
  await playback.toggle(recording);

  await playback.cycleSpeed();

  expect(player.status).toBe('paused');
});

it('plays at the chosen speed', async () => {
  const { playback, player, recording } = await preparePlayback();
  await playback.cycleSpeed();

  await playback.toggle(recording);

  expect(player.speed).toBe(1.5);
});

it('plays another recording from its start', async () => {
  const { context, playback, player, recording } = await preparePlayback();
  await playback.toggle(recording);
  await playback.seek(recording, 20_000);

  await playback.toggle(await seedRecording(context, { id: 'other' }));

  expect(player).toMatchObject({ uri: 'file:///recordings/other.aac', positionMs: 0 });
});

it('rejects when the file is missing', async () => {
  const { playback, files, recording } = await preparePlayback();
  await files.deleteAll();

  await expect(playback.toggle(recording)).rejects.toThrow('No audio file');
});
