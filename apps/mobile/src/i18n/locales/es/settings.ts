import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Configuración',
  sections: {
    preferences: 'Preferencias',
    data: 'Tus datos',
    about: 'Acerca de Cumbre',
  },
  profile: {
    title: 'Perfil',
    subtitle: 'Sexo, edad, altura y peso',
    note: 'Con estos datos calculamos tus objetivos de energía y tus rangos de salud.',
  },
  diet: {
    title: 'Dieta y alergias',
    subtitle: 'Para comidas, cambios y el escáner',
    note: 'Las comidas previstas que dejen de encajar se sustituyen.',
  },
  training: {
    title: 'Objetivo y material',
    subtitle: 'Fecha, días y experiencia',
  },
  saved: 'Cambios guardados',
  units: {
    title: 'Unidades',
    metric: 'kg, km',
    imperial: 'lb, mi',
  },
  language: {
    title: 'Idioma',
    system: 'Automático',
    en: 'English',
    es: 'Español',
  },
  appearance: {
    title: 'Apariencia',
    system: 'Automática',
    light: 'Clara',
    dark: 'Oscura',
  },
  reminders: {
    subtitle: 'Sesiones, valoraciones y tu semana',
  },
  health: {
    title: 'Permisos de salud',
    connected: 'Leyendo de {{provider}}',
    message: 'Cumbre solo lee estos valores y nunca escribe ninguno. Puedes retirar cada permiso en {{provider}}.',
    receiving: 'Con datos esta semana',
    silent: 'Sin datos esta semana',
    manage: 'Gestionar en {{provider}}',
  },
  account: {
    title: 'Cuenta',
    subtitle: 'Exportar, cerrar sesión o eliminar',
  },
  evidence: {
    title: 'Evidencia',
    subtitle: 'Los estudios detrás de cada regla',
  },
  version: 'Cumbre {{version}}',
  disclaimer: {
    title: 'Aviso de salud',
    subtitle: 'No es un producto sanitario',
    items: {
      device: {
        title: 'No es un producto sanitario',
        body: 'Cumbre planifica entrenamientos y comidas para adultos sanos. No diagnostica, trata ni previene ninguna enfermedad, y no sustituye a un profesional.',
      },
      before: {
        title: 'Consulta antes',
        body: 'Si tienes alguna enfermedad, tomas medicación, estás embarazada o te recuperas de una lesión, habla con un profesional antes de empezar.',
      },
      stop: {
        title: 'Cuándo parar',
        body: 'Detente y busca ayuda urgente si notas dolor en el pecho, sensación de desmayo o una falta de aire inusual. Consulta a un profesional si un dolor es fuerte o se repite.',
      },
      food: {
        title: 'Lee siempre la etiqueta',
        body: 'Los valores de los alimentos son estimaciones y los datos de alérgenos pueden estar incompletos. Si tienes alergia, revisa el envase o pregunta en el restaurante.',
      },
    },
  },
  privacy: {
    title: 'Privacidad',
    subtitle: 'Qué se recoge y cómo eliminarlo',
    action: 'Exportar o eliminar mis datos',
    items: {
      collected: {
        title: 'Qué recoge Cumbre',
        body: 'Tu correo y tu perfil; tus objetivos, sesiones, valoraciones y hábitos; comidas, escaneos y mensajes al coach; y, si lo permites, un valor diario de sueño, pulso en reposo, VFC, VO₂ máx., distancia y energía activa.',
      },
      storage: {
        title: 'Dónde se guarda',
        body: 'En este teléfono y en el servidor de Cumbre, para sincronizar tus teléfonos. Viaja cifrado. No se vende ni se usa para publicidad.',
      },
      photos: {
        title: 'Fotos y productos',
        body: 'La foto de un plato se envía al servidor de Cumbre para reconocerlo y se borra al cabo de un día. Las etiquetas de productos que introduces se comparten con otros usuarios, sin tu nombre.',
      },
      crashes: {
        title: 'Informes de fallos',
        body: 'Si la app falla, Firebase Crashlytics, de Google, recibe tu número de usuario, datos del dispositivo y el punto del código. No recibe valores de salud.',
      },
      deletion: {
        title: 'Eliminar tus datos',
        body: 'Al eliminar tu cuenta, en Configuración > Cuenta, tus registros se borran del servidor y de este teléfono. Tus otros teléfonos borran los suyos al volver a conectarse.',
      },
    },
  },
  credits: {
    title: 'Créditos de datos',
    subtitle: 'Fuentes de cifras e imágenes',
    items: {
      ingredients: {
        title: 'Ingredientes',
        body: 'US Department of Agriculture, Agricultural Research Service, Nutrient Data Laboratory. USDA National Nutrient Database for Standard Reference, Release 28. Dominio público.',
      },
      dishes: {
        title: 'Platos',
        body: 'US Department of Agriculture, Agricultural Research Service. USDA Food and Nutrient Database for Dietary Studies 2021-2023. Dominio público.',
      },
      products: {
        title: 'Productos envasados',
        body: 'Contiene datos de Open Food Facts (world.openfoodfacts.org), disponibles bajo la Open Database License.',
      },
      recognition: {
        title: 'Reconocimiento de fotos',
        body: 'Modelo AIY food_V1 de Google, bajo la licencia Apache 2.0.',
      },
      norms: {
        title: 'Rangos de salud',
        body: 'Sueño: Hirshkowitz et al. 2015. Pulso en reposo: Ostchega et al. 2011. VFC: Voss et al. 2015. VO₂ máx.: Kaminsky et al. 2015.',
      },
      artwork: {
        title: 'Imágenes y tipografía',
        body: 'La figura de los ejercicios es la malla MPFB2 de MakeHuman (CC0). Los iconos son Ionicons (MIT) y la tipografía es Inter (SIL Open Font License).',
      },
    },
  },
  crash: {
    title: 'Algo ha salido mal',
    message: 'Esta pantalla ha tenido un problema. Todo lo que has registrado está a salvo en este teléfono.',
  },
};
