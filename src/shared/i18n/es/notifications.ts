import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notificaciones',
  subtitle: 'Para este móvil, con o sin cuenta',
  sections: {
    beforeClosing: 'Antes del cierre',
    results: 'Resultados y premios',
    filter: 'Filtro',
  },
  preferences: {
    jackpot: { title: 'Bote publicado', description: 'El bote de cada jornada' },
    closingReminder: { title: 'Cierre en una hora', description: 'Un aviso antes del cierre' },
    finals: { title: 'Cada resultado final', description: 'El marcador y el signo' },
    scrutiny: { title: 'Escrutinio publicado', description: 'Acertantes por categoría' },
    prizes: { title: 'Premios publicados', description: 'Importes por categoría' },
    onlyMine: {
      title: 'Solo partidos de mis boletos',
      description: 'Limita todo lo anterior a las jornadas en las que tienes un boleto',
    },
  },
  correctionsNote: 'Si un resultado o un premio cambia después, recibirás una corrección.',
  denied: {
    title: 'Las notificaciones están desactivadas',
    message: 'Permítelas para Quince en los ajustes del móvil.',
    action: 'Abrir ajustes',
    openFailure: 'No se han podido abrir los ajustes del móvil',
  },
  offline: {
    title: 'Sin conexión',
    message: 'Tus cambios se guardan y se aplicarán cuando vuelvas a conectarte.',
  },
  failure: {
    title: 'Cambios sin aplicar',
    message: 'Están guardados. Seguiremos intentándolo.',
    action: 'Reintentar',
  },
  unavailable: {
    title: 'Notificaciones no disponibles',
    message:
      'Esta versión de Quince no puede recibirlas. Los marcadores y los premios se actualizan mientras la app está abierta.',
  },
  banner: { openHint: 'Abre la jornada', dismiss: 'Descartar notificación' },
};
