import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: 'Elige el día que importa. Planificamos hacia atrás desde ahí.',
  benefits: {
    plan: 'Entrenamiento y comidas para tu objetivo',
    adapts: 'Se adapta a cómo estás, incluso sin conexión',
    explains: 'Explica cada cambio que hace',
  },
  email: 'Correo electrónico',
  emailHint: 'Te enviaremos un código. Sin contraseña.',
  sendCode: 'Enviar código',
  codeHeader: 'Iniciar sesión',
  codeTitle: 'Revisa tu correo',
  codeSubtitle: 'Hemos enviado un código de 6 dígitos a {{email}}. Vale durante 10 minutos.',
  code: 'Código de acceso',
  verify: 'Entrar',
  resend: 'Enviar otro código',
  resendIn: 'Enviar otro código en {{seconds}} s',
  resent: 'Te hemos enviado otro código.',
  offline: 'No tienes conexión. Conéctate para entrar; después, Cumbre funciona sin ella.',
  endReason: {
    expired: 'Vuelve a iniciar sesión. Tus datos siguen en este teléfono y se sincronizarán después.',
    account_deleted: 'Tu cuenta se ha eliminado y sus datos se han borrado de este teléfono.',
  },
  errors: {
    invalidEmail: 'Escribe un correo, como nombre@ejemplo.com.',
    incompleteCode: 'Escribe los 6 dígitos.',
    invalidCode: 'El código no es correcto. Mira el último correo y vuelve a intentarlo.',
    expiredCode: 'El código ha caducado. Pide uno nuevo.',
    tooManyAttempts: 'Demasiados intentos con este código. Pide uno nuevo.',
    rateLimited_one: 'Demasiadas solicitudes. Vuelve a intentarlo en un minuto.',
    rateLimited_other: 'Demasiadas solicitudes. Vuelve a intentarlo en {{count}} minutos.',
    offline: 'No hay conexión. Vuelve a intentarlo cuando la tengas.',
    unreachable: 'No hemos podido contactar con el servidor. Vuelve a intentarlo en un momento.',
  },
};
