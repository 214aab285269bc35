import type { history as english } from '../en/history';

export const history: typeof english = {
  allSeasons: 'Todas',
  loadFailure: 'No se pudo cargar el historial — reintenta',
  empty: {
    title: 'Aún no se ha jugado ninguna jornada',
    message: 'Los resultados, acertantes y premios aparecerán aquí después de la primera.',
  },
  loadMore: 'Cargar jornadas anteriores',
  prizes: 'Premios',
  category: 'Categoría',
  winners: 'Acertantes',
  each: 'Premio',
  noWinners: 'Sin acertantes',
  noPrizePaid: 'Sin premio',
  notPublished: 'Sin publicar',
  scrutinyPending: 'Aún no se han publicado los acertantes ni los premios',
  yourCoupons: 'Tus boletos',
  allCoupons: 'Ver los {{count, number}} boletos',
};
