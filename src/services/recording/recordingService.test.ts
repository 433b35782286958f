import { insertTestFeature, insertTestLayer } from '@tests/support/builders';
import { createTestContext } from '@tests/support/createTestContext';
import {
  buildGridVertex,
  insertSurvey,
  readDrafts,
  readFeature,
} from '@tests/support/surveyFixture';

import { createShape } from '@/domain/features/shape';
import type { GeometryType } from '@/domain/geometry/types';
import { convertToMeasuredGeometry } from '@/storage/drafts/draftRepository';
import { upsertFormDraft } from '@/storage/forms/formDraftRepository';
import { deleteLayerRow } from '@/storage/layers/layerRepository';
import { type ProjectChanges, updateProject } from '@/storage/projects/projectRepository';

import { listUnfinishedWork } from '@/services/drafts/unfinishedWork';

const FIRST = buildGridVertex(0);
const SECOND = buildGridVertex(10);
const THIRD = buildGridVertex(20);

async function startRecording(geometryType: GeometryType = 'line') {
  const context = await createTestContext();
  const survey = await insertSurvey(context);
  const { recording, database } = context;
  const { projectId } = survey;
  const startDraft = (type: GeometryType) =>
    recording.startDraft({ projectId, geometryType: type, inputMode: 'gnss' });
  await startDraft(geometryType);
  return {
    ...survey,
    ...context.platform,
    context,
    recording,
    startDraft,
    getSession: () => recording.store.getState().session,
    changeProject: (changes: ProjectChanges) =>
      database.write((transaction) => updateProject(transaction, projectId, changes)),
    readDraftVertices: async () =>
      (await readDrafts(context, projectId)).map((draft) => draft.vertices),
  };
}

test('confirms a vertex only after its commit', async () => {
  const { recording, feedback, readDraftVertices } = await startRecording();

  const appending = recording.appendVertex(FIRST);
  expect(feedback.playedTones).toEqual([]);
  await appending;

  expect(feedback.playedTones).toEqual(['confirmation']);
  expect(await readDraftVertices()).toEqual([[FIRST]]);
});

test('adds one vertex for a double tap', async () => {
  const { recording, readDraftVertices } = await startRecording();

  await Promise.all([recording.appendVertex(FIRST), recording.appendVertex(FIRST)]);

  expect(await readDraftVertices()).toEqual([[FIRST]]);
});

test('keeps the vertices of failed writes until a retry stores them', async () => {
  const { recording, writeFaults, feedback, readDraftVertices } = await startRecording();
  writeFaults.failWrites();
  await recording.appendVertex(FIRST);
  await recording.appendVertex(SECOND);
  writeFaults.restoreWrites();

  await recording.retryWrite();

  expect(feedback.playedTones).toEqual(['refusal', 'refusal', 'confirmation']);
  expect(await readDraftVertices()).toEqual([[FIRST, SECOND]]);
});

test('refuses to close while a vertex cannot be stored', async () => {
  const { recording, writeFaults } = await startRecording();
  writeFaults.failWrites();
  await recording.appendVertex(FIRST);

  await expect(recording.pauseDraft()).rejects.toThrow('Write failed');

  expect(recording.store.getState().failedWrite).not.toBeNull();
});

test('resumes a line after a kill', async () => {
  const { context, recording, projectId } = await startRecording();
  await recording.appendVertex(FIRST);

  const restarted = await context.reopen();
  const [work] = await listUnfinishedWork(restarted, projectId);
  await restarted.recording.resumeDraft(work?.featureId ?? NaN);
  await restarted.recording.appendVertex(SECOND);

  expect(await readDrafts(restarted, projectId)).toMatchObject([{ vertices: [FIRST, SECOND] }]);
});

test('offers the form of an accepted point after a kill', async () => {
  const { context, recording, projectId } = await startRecording('point');
  await recording.appendVertex(FIRST);

  expect(await listUnfinishedWork(await context.reopen(), projectId)).toMatchObject([
    { stage: 'form', layerName: 'Valves' },
  ]);
});

test('does not finish a line of one vertex', async () => {
  const { recording, getSession } = await startRecording();
  await recording.appendVertex(FIRST);

  await recording.finishDraft();

  expect(getSession()).not.toBeNull();
});

test('leaves no draft when the only vertex is undone', async () => {
  const { recording, readDraftVertices } = await startRecording();
  await recording.appendVertex(FIRST);

  await recording.undoVertex();

  expect(await readDraftVertices()).toEqual([]);
});

test('keeps the typed form when the only vertex is undone and measured again', async () => {
  const { context, recording, projectId, getSession } = await startRecording();
  await recording.appendVertex(FIRST);
  const featureId = getSession()?.stored?.featureId ?? NaN;
  await context.database.write((transaction) => upsertFormDraft(transaction, { featureId }));

  await recording.undoVertex();
  await recording.appendVertex(SECOND);

  expect(await readDrafts(context, projectId)).toMatchObject([
    { id: featureId, vertices: [SECOND] },
  ]);
});

test('an undone only vertex does not return with its typed form after a kill', async () => {
  const { context, recording, getSession } = await startRecording();
  await recording.appendVertex(FIRST);
  const featureId = getSession()?.stored?.featureId ?? NaN;
  await context.database.write((transaction) => upsertFormDraft(transaction, { featureId }));
  await recording.undoVertex();

  const restarted = await context.reopen();
  await restarted.recording.resumeDraft(featureId);
  await restarted.recording.appendVertex(SECOND);

  expect((await readFeature(restarted, featureId)).vertices).toEqual([SECOND]);
});

test('returns to a line after a point that interrupted it', async () => {
  const { recording, startDraft, readDraftVertices } = await startRecording();
  await recording.appendVertex(FIRST);

  await startDraft('point');
  await recording.appendVertex(SECOND);
  await recording.appendVertex(THIRD);

  expect(await readDraftVertices()).toEqual(expect.arrayContaining([[FIRST, THIRD], [SECOND]]));
});

test('records into the last used layer of the type when the active layer has another type', async () => {
  const { context, recording, projectId, valves, startDraft, changeProject, getSession } =
    await startRecording();
  const cables = await insertTestLayer(context, projectId, {
    name: 'Cables',
    geometryType: 'line',
  });
  await changeProject({ activeLayerId: cables.id });
  await startDraft('line');
  await recording.appendVertex(FIRST);
  await changeProject({ activeLayerId: valves.id });

  await startDraft('line');

  expect(getSession()?.layer.name).toBe('Cables');
});

test('closes when its layer is deleted', async () => {
  const { context, recording, pipes, getSession } = await startRecording();
  await context.database.write((transaction) => deleteLayerRow(transaction, pipes.id));

  await recording.undoVertex();

  expect(getSession()).toBeNull();
});

test('closes when the geoid changes, so that it never writes outdated heights back', async () => {
  const { recording, changeProject, getSession } = await startRecording();
  await recording.appendVertex(FIRST);
  await changeProject({ geoidId: 'RAF20' });

  await recording.retryWrite();

  expect(getSession()).toBeNull();
});

describe('a continued line', () => {
  async function continueFromStart() {
    const fixture = await startRecording();
    const line = convertToMeasuredGeometry(createShape('line', [SECOND, THIRD]));
    const featureId = await insertTestFeature(fixture.context, fixture.pipes.id, line);
    await fixture.recording.resumeDraft(featureId, 'start');
    await fixture.recording.appendVertex(FIRST);
    return { ...fixture, featureId };
  }

  test('is untouched until Save', async () => {
    const { context, featureId } = await continueFromStart();

    expect((await readFeature(context, featureId)).vertices).toEqual([SECOND, THIRD]);
  });

  test('keeps its new vertices through a kill', async () => {
    const { context, featureId, projectId } = await continueFromStart();

    const restarted = await context.reopen();
    await restarted.recording.resumeDraft(featureId);
    await restarted.recording.finishDraft();

    expect((await readFeature(restarted, featureId)).vertices).toEqual([FIRST, SECOND, THIRD]);
    expect(await readDrafts(restarted, projectId)).toEqual([]);
  });
});
