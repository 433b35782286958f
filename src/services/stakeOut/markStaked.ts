import isMatch from 'lodash/isMatch';

import type { Vertex } from '@/domain/features/types';
import { getCrsTransform } from '@/domain/geodesy/transform';
import type { Project } from '@/domain/projects/types';
import { resolveGoal, type StakeGoal, stepSelection } from '@/domain/stakeOut/goals';
import { createGuide, type Guidance } from '@/domain/stakeOut/guidance';
import { defineTarget, findNearestTarget } from '@/domain/stakeOut/targets';
import type { StakeTarget, TargetDefinition } from '@/domain/stakeOut/types';
import { playConfirmation } from '@/services/feedback/playOutcome';
import type { ServiceContext } from '@/services/ServiceContext';
import { createUserFormatters } from '@/services/settings/createUserFormatters';
import type { Transaction } from '@/storage/Database';
import { updateProject } from '@/storage/projects/projectRepository';
import {
  insertStakeTarget,
  listStakeTargets,
  updateStakeTarget,
} from '@/storage/stakeOut/stakeTargetRepository';

export interface StakeRequest {
  project: Project;
  goal: StakeGoal;
  /** The averaged position. */
  vertex: Vertex;
}

export interface StakeResult {
  target: StakeTarget;
  /** The nearest remaining target of the list, or the next vertex of the feature. */
  nextGoal: StakeGoal | null;
}

function getTargetName(context: ServiceContext, goal: StakeGoal, { station }: Guidance): string {
  const { i18n } = context;
  if (station) {
    return i18n.t('stakeOut.names.station', {
      title: goal.title,
      chainage: createUserFormatters(context).formatLength(station.chainageM),
    });
  }
  return goal.count > 1
    ? i18n.t('stakeOut.names.vertex', { title: goal.title, number: goal.index + 1 })
    : goal.title;
}

function findNextGoal(
  { project: { crsCode }, goal, vertex }: StakeRequest,
  targets: StakeTarget[],
): StakeGoal | null {
  if (goal.selection.type !== 'target') {
    const isLast = goal.index === goal.count - 1;
    return isLast ? null : resolveGoal(stepSelection(goal, targets, 1), targets, crsCode);
  }
  const remainingTargets = targets.filter((target) => !target.staked);
  const nearest = findNearestTarget(remainingTargets, vertex.coordinate, crsCode);
  return nearest ? resolveGoal({ type: 'target', targetId: nearest.id }, targets, crsCode) : null;
}

/** A vertex or a station joins the list when it is first staked. */
async function findOrInsertTarget(
  transaction: Transaction,
  { project, goal: { selection } }: StakeRequest,
  definition: TargetDefinition,
): Promise<StakeTarget> {
  const existingTarget = (await listStakeTargets(transaction, project.id)).find((target) =>
    selection.type === 'target' ? target.id === selection.targetId : isMatch(target, definition),
  );
  return existingTarget ?? insertStakeTarget(transaction, project.id, definition);
}

/** Stores the measured position and the residual. Staking a target again replaces them. */
export async function markStaked(
  context: ServiceContext,
  request: StakeRequest,
): Promise<StakeResult> {
  const { project, goal, vertex } = request;
  const residual = createGuide(goal.design, project)(vertex);
  if (!residual) {
    throw new RangeError(
      `coordinate=${vertex.coordinate.join(',')} is outside the domain of crsCode=${project.crsCode}`,
    );
  }
  const designPoint = {
    coordinate: residual.destination,
    heightReference: goal.design.heightReference,
  };
  const definition = defineTarget(
    getTargetName(context, goal, residual),
    designPoint,
    project.crsCode,
  );
  const [measuredX, measuredY, measuredZ = null] = getCrsTransform(project.crsCode).fromWgs84(
    vertex.coordinate,
  );

  const result = await context.database.write(async (transaction) => {
    const target: StakeTarget = {
      ...(await findOrInsertTarget(transaction, request, definition)),
      staked: true,
      measuredX,
      measuredY,
      measuredZ,
      measuredHeightReference: vertex.heightReference,
      measuredEllipsoidalHeightM: vertex.ellipsoidalHeightM,
      measurement: vertex.measurement,
      residualM: residual.distanceM,
      stakedAt: new Date().toISOString(),
    };
    await updateStakeTarget(transaction, target);
    await updateProject(transaction, project.id);
    const nextGoal = findNextGoal(request, await listStakeTargets(transaction, project.id));
    return { target, nextGoal };
  });
  playConfirmation(context);
  return result;
}
