import type { Readable } from 'node:stream';
import { NUMBER_FORMATS } from '@kennel/domain/number-format';
import { SEASON_LABELS } from '@kennel/domain/seasons/labels';
import type { PrintOptions, SeasonScope } from '@kennel/domain/seasons/schemas';
import { requireTeam } from '../../../access/teams.ts';
import { requireHunter } from '../../../access/users.ts';
import type { Caller } from '../../../services.ts';
import { joinDetails } from '../pdf/format.ts';
import { streamPdf } from '../pdf/stream-pdf.ts';
import { getSeasonReview } from '../review.ts';
import { loadBookOutings } from './load-outings.ts';
import { writeOutings } from './outing-pages.ts';
import { loadBookPack, writePack } from './pack-pages.ts';
import { writeSummary } from './summary-page.ts';
import { writeTitleBand } from './title-band.ts';

async function requireHolderName({ db, viewerId }: Caller, teamId?: string): Promise<string> {
  if (teamId) return (await requireTeam(db, viewerId, teamId, 'member')).name;
  return (await requireHunter(db, viewerId, viewerId)).displayName ?? '';
}

export async function streamSeasonBook(
  caller: Caller,
  scope: SeasonScope,
  options: PrintOptions,
): Promise<Readable> {
  const holderName = await requireHolderName(caller, scope.teamId);
  const review = await getSeasonReview(caller, scope);
  const pack = await loadBookPack(caller, scope);
  const language = options.language ?? caller.language;
  const seasonName = NUMBER_FORMATS[language].formatSeason(scope.season);
  const title = joinDetails([`${SEASON_LABELS[language].book} ${seasonName}`, holderName]);

  return streamPdf(caller, { title, language }, async (pdf) => {
    writeTitleBand(pdf, seasonName, holderName);
    await writeSummary(pdf, review);
    await writePack(pdf, pack, options);
    await writeOutings(pdf, loadBookOutings(caller, scope), options);
  });
}
