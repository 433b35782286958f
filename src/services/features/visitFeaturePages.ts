import type { Feature } from '@/domain/features/types';
import type { ServiceContext } from '@/services/ServiceContext';
import { listFeaturePage } from '@/storage/features/featureQueries';

const PAGE_SIZE = 500;

/** Reads the saved features of a layer page by page. Other database work runs between the pages. */
export async function visitFeaturePages(
  { database }: ServiceContext,
  layerId: string,
  visitPage: (features: Feature[]) => Promise<void>,
): Promise<void> {
  let afterId = 0;
  while (true) {
    const page = await database.read((session) =>
      listFeaturePage(session, layerId, { afterId, pageSize: PAGE_SIZE }),
    );
    const lastFeature = page.at(-1);
    if (!lastFeature) {
      return;
    }
    await visitPage(page);
    afterId = lastFeature.id;
  }
}
