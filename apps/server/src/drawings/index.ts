import { route } from '../platform/http/route.ts';
import type { ServerModule } from '../platform/module.ts';
import { found } from '../platform/refusal.ts';
import { categoryDrawing, drawingSvg, parseDrawing } from './drawing.ts';
import { logo } from './marks.ts';
import { renderDrawing } from './render-drawing.ts';

export {
  against,
  box,
  draw,
  DRAWING_DEFS,
  flat,
  inkOn,
  line,
  moved,
  oval,
  piece,
  repeat,
  tone,
  within,
} from './brush.ts';
export { drawingAt, drawingSvg, drawingUrls, logoUrl, type Drawing, type Silhouette } from './drawing.ts';
export { mark, MARK_COUNT } from './marks.ts';

export const drawingsModule: ServerModule = {
  routes: [
    route('GET /drawings/:category', ({ ctx, params: { category }, query }) =>
      renderDrawing(ctx, category, found(drawingSvg(categoryDrawing(category))), query.w),
    ),
    route('GET /drawings/logos/:paint', ({ ctx, params: { paint }, query }) => {
      const [colour, mark] = paint.split('-');
      return renderDrawing(ctx, paint, logo(Number(mark), `#${colour}`), query.w);
    }),
    route('GET /drawings/:silhouette/:view/:paint', ({ ctx, params: { silhouette, view, paint }, query }) => {
      const elements = found(drawingSvg(found(parseDrawing(silhouette, paint)), view));
      return renderDrawing(ctx, `${silhouette} ${view} ${paint}`, elements, query.w);
    }),
  ],
};
