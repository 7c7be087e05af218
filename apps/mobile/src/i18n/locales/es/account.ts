import type { account as english } from '../en/account';

export const account: typeof english = {
  title: 'Cuenta y datos',
  signedInAs: 'Tu cuenta',
  status: {
    synced: { label: 'Todo sincronizado', message: 'Tu plan y tu historial están a salvo en tu cuenta.' },
    waiting: {
      label: 'Sincronizando tus cambios',
      message: 'Están guardados en este teléfono y van de camino a tu cuenta.',
    },
    offline: {
      label: 'Guardado en este teléfono',
      message: 'Sigue como siempre. Tus cambios se sincronizarán cuando vuelvas a conectarte.',
    },
    failed: {
      label: 'No se pudo sincronizar',
      message:
        'No pudimos conectar con el servidor. Tus cambios están guardados en este teléfono y seguiremos intentándolo.',
    },
    rejected: { label: 'Hay cambios sin sincronizar', message: 'Todo lo demás está a salvo en tu cuenta.' },
  },
  sync: {
    title: 'Sincronización',
    action: 'Sincronizar ahora',
    pending: 'Cambios pendientes',
    none: 'Ninguno',
    lastSync: 'Actualizado',
    rejected_one:
      'El servidor no aceptó 1 cambio. Sigue en este teléfono y en tus exportaciones, y lo enviaremos de nuevo la próxima vez que se inicie Cumbre.',
    rejected_other:
      'El servidor no aceptó {{count}} cambios. Siguen en este teléfono y en tus exportaciones, y los enviaremos de nuevo la próxima vez que se inicie Cumbre.',
    factsTitle: 'Cómo funciona',
    facts: {
      offline: { title: 'Primero, tu teléfono', message: 'Todo se guarda aquí al instante, con o sin cobertura.' },
      phones: { title: 'Usa más de uno', message: 'Entra con el mismo correo y tu plan te acompaña.' },
      conflicts: {
        title: 'Vale el último cambio',
        message: 'Si dos teléfonos cambian lo mismo, se queda lo más reciente.',
      },
    },
  },
  restore: {
    openingTitle: 'Abriendo tu cuenta',
    openingMessage: 'Solo hace falta una vez en cada teléfono.',
    title: 'Recuperando tus datos',
    progress_one: '{{percent}} % · 1 elemento',
    progress_other: '{{percent}} % · {{formattedCount}} elementos',
    offline: {
      title: 'Conéctate para terminar',
      message: 'Este teléfono necesita descargar tu cuenta una vez. Seguiremos en cuanto tengas conexión.',
    },
    failed: {
      title: 'No pudimos terminar de recuperar tus datos',
      message: 'Están a salvo en tu cuenta. Seguiremos intentándolo desde donde nos quedamos.',
    },
  },
  export: {
    title: 'Exportar',
    note: 'Los archivos se crean en este teléfono, así que no necesitas conexión.',
    everything: { title: 'Todos tus datos', subtitle: 'Un archivo JSON con todo' },
    sets: { title: 'Series registradas', subtitle: 'CSV, para hojas de cálculo' },
    adjustments: { title: 'Registro de ajustes', subtitle: 'CSV, para hojas de cálculo' },
    error: 'No se pudo crear el archivo. Comprueba que te queda espacio en el teléfono e inténtalo de nuevo.',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Tus datos se quitan de este teléfono y vuelven cuando entres de nuevo.',
    unsyncedMessage: 'Tus datos se quedan en este teléfono y se sincronizarán cuando entres aquí con el mismo correo.',
    unsyncedTitle_one: '1 cambio sin sincronizar',
    unsyncedTitle_other: '{{count}} cambios sin sincronizar',
    unsyncedWarning: 'Lo que no se ha sincronizado no aparecerá en otros teléfonos y se perderá si desinstalas Cumbre.',
    confirmUnsynced: 'Cerrar sesión igualmente',
    cancel: 'Mantener la sesión',
    error: 'No pudimos cerrar tu sesión. Inténtalo de nuevo.',
  },
  delete: {
    action: 'Eliminar cuenta',
    subtitle: 'Borra todos tus datos para siempre',
    title: '¿Eliminar tu cuenta?',
    message: 'Exporta antes lo que quieras conservar. Borraremos de nuestro servidor y de tus teléfonos:',
    items: {
      training: 'Tus planes, sesiones y valoraciones',
      nutrition: 'Tus comidas, despensa y fotos de platos',
      health: 'Tus datos de salud, hábitos y chats con el coach',
    },
    acknowledgement: 'Entiendo que no se puede deshacer',
    confirm: 'Eliminar todo',
    cancel: 'Conservar mi cuenta',
    offline: 'No tienes conexión. Conéctate para que podamos borrar tus datos también del servidor.',
    error:
      'No pudimos confirmar la eliminación con el servidor, así que no se ha borrado nada de este teléfono. Inténtalo de nuevo.',
  },
};
