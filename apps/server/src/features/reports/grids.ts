import { tallyAttendance } from '@lectern/core/rules/completion';
import { isWithin } from '@lectern/core/rules/periods';
import { percentOf } from '@lectern/core/rules/scoring';
import { mean } from '@lectern/core/rules/statistics';
import type { Context } from '../../platform/context.ts';
import { cellOf, loadCoursework, scoresIn } from './coursework.ts';
import { loadRegister, markOf, type HeldSession, type SeatSitting } from './register.ts';
import type { Report } from './reply.ts';
import { listSeats, type Scope } from './scope.ts';

// The two reports that set one course's participants against its assessments or its sessions.

export async function reportGradebook(
  context: Context,
  scope: Scope,
): Promise<Report<'gradebook'>> {
  const coursework = await loadCoursework(context, scope);
  const rows = (await listSeats(context, scope)).map((seat) => {
    const pieces = coursework.piecesOf(seat);
    return { seat, pieces, scores: scoresIn(pieces) };
  });
  const columns = scope.courses
    .flatMap(({ id }) => coursework.assessmentsOf(id))
    .map((assessment, index) => ({
      assessment,
      index,
      pieces: rows.map((row) => row.pieces[index]).filter((piece) => piece !== undefined),
    }))
    .filter(({ pieces }) => pieces.length === 0 || pieces.some((piece) => piece.inPeriod));

  return {
    averageScorePct: mean(rows.flatMap(({ scores }) => scores)),
    assessments: columns.map(({ assessment, pieces }) => ({
      ...assessment,
      averageScorePct: mean(scoresIn(pieces)),
    })),
    rows: rows.map(({ seat, pieces, scores }) => ({
      averageScorePct: mean(scores),
      cells: columns.map(({ index }) => (pieces[index]?.inPeriod ? cellOf(pieces[index]) : null)),
      ...seat,
    })),
  };
}

function rateOf(sittings: SeatSitting[]) {
  const { attended, held } = tallyAttendance(sittings);
  return { attended, attendancePct: percentOf(attended, held) };
}

export async function reportAttendance(
  context: Context,
  scope: Scope,
): Promise<Report<'attendance'>> {
  const register = await loadRegister(context, scope);
  const isShown = (session: HeldSession) =>
    session.hasBegun && isWithin(scope.period, session.startsAt);
  const rows = (await listSeats(context, scope)).map((seat) => ({
    seat,
    sittings: register.sittingsOf(seat).filter(({ session }) => isShown(session)),
  }));
  const sessions = scope.courses.flatMap(({ id }) => register.sessionsOf(id)).filter(isShown);

  return {
    ...rateOf(rows.flatMap(({ sittings }) => sittings)),
    sessions: sessions.map((session, index) => ({
      ...session,
      ...rateOf(rows.map((row) => row.sittings[index]).filter((sitting) => sitting !== undefined)),
    })),
    rows: rows.map(({ seat, sittings }) => ({
      ...seat,
      ...rateOf(sittings),
      marks: sittings.map(markOf),
    })),
  };
}
