import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  state: { pending: 'Pendiente', synced: 'Sincronizado', rejected: 'Rechazado' },
  waiting: {
    title: 'Guardado en este móvil',
    offline: 'Se subirá cuando haya conexión.',
    failed: 'Aún no se ha podido subir a tu cuenta. Seguiremos intentándolo.',
  },
  copy: {
    title: 'Guardado como copia',
    message:
      'El original se cambió o se eliminó en otro móvil, así que esta versión se ha guardado como un boleto aparte.',
  },
  rejection: {
    title: 'No se ha guardado en tu cuenta',
    reasons: {
      matchday_closed:
        'Esta versión es posterior al cierre de la jornada. Se queda en este móvil y puedes duplicarla para la próxima jornada.',
      matchday_not_found:
        'Su jornada no está publicada ahora mismo. Se queda en este móvil; inténtalo más tarde.',
      coupon_bought:
        'El boleto está marcado como comprado y sus signos no pueden cambiar. Esta versión se queda en este móvil.',
      bet_limit_exceeded: 'Tiene más de 5.000 apuestas. Quita algunos signos y vuelve a guardarlo.',
      other:
        'Esta versión no se ha aceptado. Se queda en este móvil; edítala o vuelve a intentarlo.',
    },
    options: 'Opciones',
    explanation:
      'Esta versión solo está en este móvil. Si la descartas, el boleto vuelve a la versión de tu cuenta, o se elimina si no hay ninguna.',
    retry: 'Volver a subirlo',
    discard: 'Descartar esta versión',
    keep: 'Conservar en este móvil',
  },
  writeFailure: 'No se ha podido guardar el cambio en este móvil. Vuelve a intentarlo.',
};
