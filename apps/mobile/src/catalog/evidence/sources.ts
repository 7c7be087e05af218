import type { LocalizedText } from '@/domain/localizedText';

/** An editorial rating of how well the research supports the app's use of it, not a formal grade. */
export type EvidenceStrength = 'strong' | 'moderate' | 'weak';

export interface EvidenceSource {
  citation: string;
  /** Absent for laws, official reports and one paper that has none. */
  doi?: string;
  strength: EvidenceStrength;
  finding: LocalizedText;
}

export const EVIDENCE_SOURCES = {
  morton_2018: {
    citation:
      'Morton RW, Murphy KT, McKellar SR, et al. A systematic review, meta-analysis and meta-regression of the effect of protein supplementation on resistance training-induced gains in muscle mass and strength in healthy adults. Br J Sports Med. 2018;52(6):376-384.',
    doi: '10.1136/bjsports-2017-097608',
    strength: 'strong',
    finding: {
      en: 'In 49 trials, muscle gain levelled off near 1.6 g of protein per kg a day. Some people may benefit up to 2.2.',
      es: 'En 49 ensayos, la ganancia muscular se estancó cerca de 1,6 g de proteína por kg al día. Algunas personas pueden beneficiarse hasta 2,2.',
    },
  },
  helms_2014: {
    citation:
      'Helms ER, Zinn C, Rowlands DS, Brown SR. A systematic review of dietary protein during caloric restriction in resistance trained lean athletes: a case for higher intakes. Int J Sport Nutr Exerc Metab. 2014;24(2):127-138.',
    doi: '10.1123/ijsnem.2013-0054',
    strength: 'moderate',
    finding: {
      en: 'Lean lifters on a diet seem to need more: 2.3 to 3.1 g per kg of fat-free mass, judging by six studies.',
      es: 'Quienes entrenan fuerza con poca grasa y a dieta parecen necesitar más: de 2,3 a 3,1 g por kg de masa magra, según seis estudios.',
    },
  },
  jager_2017: {
    citation:
      'Jäger R, Kerksick CM, Campbell BI, et al. International Society of Sports Nutrition Position Stand: protein and exercise. J Int Soc Sports Nutr. 2017;14:20.',
    doi: '10.1186/s12970-017-0177-8',
    strength: 'strong',
    finding: {
      en: '1.4 to 2.0 g per kg a day is enough for most active people, spread over meals of 20 to 40 g.',
      es: 'De 1,4 a 2,0 g por kg al día bastan a la mayoría de las personas activas, repartidos en tomas de 20 a 40 g.',
    },
  },
  schoenfeld_2017: {
    citation:
      'Schoenfeld BJ, Ogborn D, Krieger JW. Dose-response relationship between weekly resistance training volume and increases in muscle mass: a systematic review and meta-analysis. J Sports Sci. 2017;35(11):1073-1082.',
    doi: '10.1080/02640414.2016.1210197',
    strength: 'strong',
    finding: {
      en: 'More weekly sets brought more muscle in 15 studies: roughly 0.37% for each added set.',
      es: 'En 15 estudios, más series semanales dieron más músculo: en torno a un 0,37\u00a0% por serie añadida.',
    },
  },
  pelland_2026: {
    citation:
      'Pelland JC, Remmert JF, Robinson ZP, Hinson SR, Zourdos MC. The resistance training dose response: meta-regressions exploring the effects of weekly volume and frequency on muscle hypertrophy and strength gains. Sports Med. 2026;56(2):481-505.',
    doi: '10.1007/s40279-025-02344-w',
    strength: 'strong',
    finding: {
      en: 'Size and strength grow with weekly sets, but each set adds less than the last (67 studies). Indirect work counts as about half a set.',
      es: 'El tamaño y la fuerza crecen con las series semanales, pero cada una aporta menos que la anterior (67 estudios). El trabajo indirecto cuenta como media serie.',
    },
  },
  bosquet_2007: {
    citation:
      'Bosquet L, Montpetit J, Arvisais D, Mujika I. Effects of tapering on performance: a meta-analysis. Med Sci Sports Exerc. 2007;39(8):1358-1365.',
    doi: '10.1249/mss.0b013e31806010e0',
    strength: 'strong',
    finding: {
      en: 'Competitors did best after two weeks with 41 to 60% less volume at their usual intensity (27 studies).',
      es: 'Los deportistas de competición rindieron más tras dos semanas con un 41 a 60\u00a0% menos de volumen y su intensidad habitual (27 estudios).',
    },
  },
  travis_2020: {
    citation:
      'Travis SK, Mujika I, Gentles JA, Stone MH, Bazyler CD. Tapering and peaking maximal strength for powerlifting performance: a review. Sports. 2020;8(9):125.',
    doi: '10.3390/sports8090125',
    strength: 'weak',
    finding: {
      en: 'Little is known for strength. The authors propose one or two weeks with 30 to 70% less volume.',
      es: 'Se sabe poco en fuerza. Los autores proponen una o dos semanas con un 30 a 70\u00a0% menos de volumen.',
    },
  },
  williams_2017: {
    citation:
      'Williams TD, Tolusso DV, Fedewa MV, Esco MR. Comparison of periodized and non-periodized resistance training on maximal strength: a meta-analysis. Sports Med. 2017;47(10):2083-2100.',
    doi: '10.1007/s40279-017-0734-y',
    strength: 'moderate',
    finding: {
      en: 'Plans with phases built more maximal strength than plans that never changed (18 studies).',
      es: 'Los planes por fases dieron más fuerza máxima que los que nunca cambiaban (18 estudios).',
    },
  },
  moesgaard_2022: {
    citation:
      'Moesgaard L, Beck MM, Christiansen L, Aagaard P, Lundbye-Jensen J. Effects of periodization on strength and muscle hypertrophy in volume-equated resistance training programs: a systematic review and meta-analysis. Sports Med. 2022;52(7):1647-1666.',
    doi: '10.1007/s40279-021-01636-1',
    strength: 'moderate',
    finding: {
      en: 'At the same volume, phases helped strength but not clearly muscle size (35 studies).',
      es: 'A igual volumen, las fases mejoraron la fuerza, pero no claramente el tamaño muscular (35 estudios).',
    },
  },
  foster_2001: {
    citation:
      'Foster C, Florhaug JA, Franklin J, et al. A new approach to monitoring exercise training. J Strength Cond Res. 2001;15(1):109-115.',
    doi: '10.1519/00124278-200102000-00019',
    strength: 'moderate',
    finding: {
      en: 'A single effort rating per session agreed well with training load measured by heart rate.',
      es: 'Una sola nota de esfuerzo por sesión coincidió bien con la carga medida por frecuencia cardíaca.',
    },
  },
  saw_2016: {
    citation:
      'Saw AE, Main LC, Gastin PB. Monitoring the athlete training response: subjective self-reported measures trump commonly used objective measures: a systematic review. Br J Sports Med. 2016;50(5):281-291.',
    doi: '10.1136/bjsports-2015-094758',
    strength: 'moderate',
    finding: {
      en: 'How athletes say they feel reflected their training better than blood tests or heart rate did (56 studies).',
      es: 'Lo que los deportistas dicen sentir reflejó su entrenamiento mejor que los análisis o el pulso (56 estudios).',
    },
  },
  meeusen_2013: {
    citation:
      'Meeusen R, Duclos M, Foster C, et al. Prevention, diagnosis, and treatment of the overtraining syndrome: joint consensus statement of the European College of Sport Science and the American College of Sports Medicine. Med Sci Sports Exerc. 2013;45(1):186-205.',
    doi: '10.1249/MSS.0b013e318279a10a',
    strength: 'weak',
    finding: {
      en: 'Hard training pays off only when recovery follows. Experts have no single test for overtraining.',
      es: 'Entrenar duro solo compensa si después hay recuperación. No existe una prueba única del sobreentrenamiento.',
    },
  },
  bell_2023: {
    citation:
      'Bell L, Strafford BW, Coleman M, Androulakis Korakakis P, Nolan D. Integrating deloading into strength and physique sports training programmes: an international Delphi consensus approach. Sports Med Open. 2023.',
    doi: '10.1186/s40798-023-00633-0',
    strength: 'weak',
    finding: {
      en: 'Coaches agreed that planned easier periods help with fatigue. This is opinion, not a trial.',
      es: 'Un panel de entrenadores coincidió en que los periodos suaves ayudan con la fatiga. Es opinión, no un ensayo.',
    },
  },
  coleman_2024: {
    citation:
      'Coleman M, Burke R, Augustin F, et al. Gaining more from doing less? The effects of a one-week deload period during supervised resistance training on muscular adaptations. PeerJ. 2024.',
    doi: '10.7717/peerj.16777',
    strength: 'weak',
    finding: {
      en: 'One week fully off cost 39 lifters no muscle, but some of their strength gain.',
      es: 'Una semana de descanso total no restó músculo a 39 personas entrenadas, pero sí parte de su ganancia de fuerza.',
    },
  },
  acsm_2009: {
    citation:
      'American College of Sports Medicine. Position stand: progression models in resistance training for healthy adults. Med Sci Sports Exerc. 2009.',
    doi: '10.1249/MSS.0b013e3181915670',
    strength: 'moderate',
    finding: {
      en: 'Recommends 2 to 10% more load once you can beat your target by a rep or two.',
      es: 'Recomienda subir la carga entre un 2 y un 10\u00a0% cuando superas tu objetivo en una o dos repeticiones.',
    },
  },
  kiviniemi_2007: {
    citation:
      'Kiviniemi AM, Hautala AJ, Kinnunen H, Tulppo MP. Endurance training guided individually by daily heart rate variability measurements. Eur J Appl Physiol. 2007.',
    doi: '10.1007/s00421-007-0552-2',
    strength: 'weak',
    finding: {
      en: '26 men gained a little more speed when they eased off on low-HRV days than on a fixed plan.',
      es: '26 hombres ganaron algo más de velocidad al aflojar los días de VFC baja que con un plan fijo.',
    },
  },
  vesterinen_2016: {
    citation:
      'Vesterinen V, Nummela A, Heikura I, et al. Individual endurance training prescription with heart rate variability. Med Sci Sports Exerc. 2016;48(7):1347-1354.',
    doi: '10.1249/MSS.0000000000000910',
    strength: 'weak',
    finding: {
      en: 'Runners guided by HRV improved 2.1% over 3,000 m, against 1.1%, with fewer hard days (40 people).',
      es: 'Los corredores guiados por la VFC mejoraron un 2,1\u00a0% en 3000 m, frente a un 1,1\u00a0%, con menos días duros (40 personas).',
    },
  },
  manresa_rocamora_2021: {
    citation:
      'Manresa-Rocamora A, Sarabia JM, Javaloyes A, Flatt AA, Moya-Ramón M. Heart rate variability-guided training for enhancing cardiac-vagal modulation, aerobic fitness, and endurance performance: a methodological systematic review with meta-analysis. Int J Environ Res Public Health. 2021;18(19):10299.',
    doi: '10.3390/ijerph181910299',
    strength: 'weak',
    finding: {
      en: 'Taken together, the trials show no clear performance gain from training by HRV.',
      es: 'En conjunto, los ensayos no muestran una mejora clara del rendimiento al entrenar según la VFC.',
    },
  },
  craven_2022: {
    citation:
      'Craven J, McCartney D, Desbrow B, et al. Effects of acute sleep loss on physical performance: a systematic and meta-analytical review. Sports Med. 2022;52(11):2669-2690.',
    doi: '10.1007/s40279-022-01706-y',
    strength: 'moderate',
    finding: {
      en: 'After six hours of sleep or less, performance fell 7.6% on average. Results varied widely, and most participants were men.',
      es: 'Tras dormir seis horas o menos, el rendimiento bajó un 7,6\u00a0% de media. Los resultados variaron mucho y casi todos eran hombres.',
    },
  },
  watson_2015: {
    citation:
      'Watson NF, Badr MS, Belenky G, et al. Recommended amount of sleep for a healthy adult: a joint consensus statement of the American Academy of Sleep Medicine and Sleep Research Society. J Clin Sleep Med. 2015;11(6):591-592.',
    doi: '10.5664/jcsm.4758',
    strength: 'strong',
    finding: {
      en: 'Adults should regularly sleep at least seven hours.',
      es: 'Los adultos deberían dormir con regularidad al menos siete horas.',
    },
  },
  hirshkowitz_2015: {
    citation:
      "Hirshkowitz M, Whiton K, Albert SM, et al. National Sleep Foundation's sleep time duration recommendations: methodology and results summary. Sleep Health. 2015;1(1):40-43.",
    doi: '10.1016/j.sleh.2014.12.010',
    strength: 'strong',
    finding: {
      en: 'Advises 7 to 9 hours for adults, 7 to 8 for older adults and 8 to 10 for teenagers.',
      es: 'Aconseja de 7 a 9 horas a los adultos, de 7 a 8 a los mayores y de 8 a 10 a los adolescentes.',
    },
  },
  silbernagel_2007: {
    citation:
      'Silbernagel KG, Thomeé R, Eriksson BI, Karlsson J. Continued sports activity, using a pain-monitoring model, during rehabilitation in patients with Achilles tendinopathy: a randomized controlled study. Am J Sports Med. 2007;35(6):897-906.',
    doi: '10.1177/0363546506298279',
    strength: 'weak',
    finding: {
      en: 'People with Achilles pain who stayed active while watching their pain recovered as well as those who rested (38 patients).',
      es: 'Quienes tenían dolor de Aquiles y siguieron activos vigilándolo se recuperaron igual que quienes pararon (38 pacientes).',
    },
  },
  smith_2017: {
    citation:
      'Smith BE, Hendrick P, Smith TO, et al. Should exercises be painful in the management of chronic musculoskeletal pain? A systematic review and meta-analysis. Br J Sports Med. 2017;51(23):1679-1687.',
    doi: '10.1136/bjsports-2016-097383',
    strength: 'weak',
    finding: {
      en: 'With long-lasting pain, allowing some discomfort worked slightly better at first and the same later (seven trials).',
      es: 'Con dolor crónico, permitir algo de molestia funcionó un poco mejor al principio e igual después (siete ensayos).',
    },
  },
  spiering_2021: {
    citation:
      'Spiering BA, Mujika I, Sharp MA, Foulis SA. Maintaining physical performance: the minimal dose of exercise needed to preserve endurance and strength over time. J Strength Cond Res. 2021;35(5):1449-1458.',
    doi: '10.1519/JSC.0000000000003964',
    strength: 'moderate',
    finding: {
      en: 'Very little training holds fitness for months if it stays intense: one weekly session for strength in younger adults, two for endurance.',
      es: 'Muy poco entrenamiento mantiene la forma durante meses si es intenso: una sesión semanal para la fuerza en adultos jóvenes y dos para la resistencia.',
    },
  },
  iversen_2021: {
    citation:
      'Iversen VM, Norum M, Schoenfeld BJ, Fimland MS. No time to lift? Designing time-efficient training programs for strength and hypertrophy: a narrative review. Sports Med. 2021;51:2079-2095.',
    doi: '10.1007/s40279-021-01490-1',
    strength: 'moderate',
    finding: {
      en: 'With little time, one leg exercise, one push and one pull give most of the benefit.',
      es: 'Con poco tiempo, un ejercicio de piernas, un empuje y un tirón dan casi todo el beneficio.',
    },
  },
  seiler_2010: {
    citation:
      'Seiler S. What is best practice for training intensity and duration distribution in endurance athletes? Int J Sports Physiol Perform. 2010;5(3):276-291.',
    doi: '10.1123/ijspp.5.3.276',
    strength: 'moderate',
    finding: {
      en: 'Top endurance athletes keep about four sessions in five easy.',
      es: 'Los mejores deportistas de resistencia hacen suaves unas cuatro de cada cinco sesiones.',
    },
  },
  buist_2008: {
    citation:
      'Buist I, Bredeweg SW, van Mechelen W, Lemmink KAPM, Pepping GJ, Diercks RL. No effect of a graded training program on the number of running-related injuries in novice runners: a randomized controlled trial. Am J Sports Med. 2008;36(1):33-39.',
    doi: '10.1177/0363546507307505',
    strength: 'weak',
    finding: {
      en: 'Growing by 10% a week did not prevent injuries in 532 new runners.',
      es: 'Crecer un 10\u00a0% por semana no evitó lesiones en 532 corredores principiantes.',
    },
  },
  nielsen_2014: {
    citation:
      'Nielsen RO, Parner ET, Nohr EA, Sørensen H, Lind M, Rasmussen S. Excessive progression in weekly running distance and risk of running-related injuries: an association which varies according to type of injury. J Orthop Sports Phys Ther. 2014;44(10):739-747.',
    doi: '10.2519/jospt.2014.5164',
    strength: 'weak',
    finding: {
      en: 'Among 874 new runners, jumps above 30% hinted at more injuries, without a firm result.',
      es: 'Entre 874 principiantes, los saltos de más del 30\u00a0% apuntaron a más lesiones, sin un resultado firme.',
    },
  },
  frandsen_2025: {
    citation:
      'Frandsen JSB, et al. How much running is too much? Identifying high-risk running sessions in a 5200-person cohort study. Br J Sports Med. 2025;59(17):1203-1210.',
    doi: '10.1136/bjsports-2024-109380',
    strength: 'moderate',
    finding: {
      en: 'Injuries were more common after one run over 10% longer than any in the past month. Weekly totals showed no link (5,205 runners).',
      es: 'Hubo más lesiones tras una salida más de un 10\u00a0% más larga que cualquiera del último mes. El total semanal no mostró relación (5205 corredores).',
    },
  },
  riegel_1981: {
    citation: 'Riegel PS. Athletic records and human endurance. Am Sci. 1981;69(3):285-290.',
    strength: 'moderate',
    finding: {
      en: 'Gives the formula that turns a time at one distance into a time at another.',
      es: 'Da la fórmula que convierte el tiempo en una distancia en el tiempo en otra.',
    },
  },
  vickers_2016: {
    citation:
      'Vickers AJ, Vertosick EA. An empirical study of race times in recreational endurance runners. BMC Sports Sci Med Rehabil. 2016;8:26.',
    doi: '10.1186/s13102-016-0052-y',
    strength: 'moderate',
    finding: {
      en: 'The formula worked up to the half marathon. For half of marathoners it was 10 minutes or more too optimistic.',
      es: 'La fórmula funcionó hasta la media maratón. En maratón fue 10 minutos o más demasiado optimista para la mitad de los corredores.',
    },
  },
  mifflin_1990: {
    citation:
      'Mifflin MD, St Jeor ST, Hill LA, Scott BJ, Daugherty SA, Koh YO. A new predictive equation for resting energy expenditure in healthy individuals. Am J Clin Nutr. 1990;51(2):241-247.',
    doi: '10.1093/ajcn/51.2.241',
    strength: 'strong',
    finding: {
      en: 'Gives the equation for resting energy from weight, height, age and sex, measured in 498 adults.',
      es: 'Da la ecuación del gasto en reposo según peso, altura, edad y sexo, medida en 498 adultos.',
    },
  },
  fao_2004: {
    citation:
      'FAO/WHO/UNU. Human energy requirements: report of a joint expert consultation, Rome, 17-24 October 2001. FAO Food and Nutrition Technical Report Series 1.',
    strength: 'moderate',
    finding: {
      en: 'Daily needs are resting energy times an activity factor. The factors describe groups, not one person.',
      es: 'El gasto diario es el de reposo por un factor de actividad. Los factores describen grupos, no a una persona.',
    },
  },
  garthe_2011: {
    citation:
      'Garthe I, Raastad T, Refsnes PE, Koivisto A, Sundgot-Borgen J. Effect of two different weight-loss rates on body composition and strength and power-related performance in elite athletes. Int J Sport Nutr Exerc Metab. 2011;21(2):97-104.',
    doi: '10.1123/ijsnem.21.2.97',
    strength: 'moderate',
    finding: {
      en: 'Athletes who ate 19% less gained lean mass while losing weight. Those who ate 30% less did not (24 people).',
      es: 'Los deportistas que comieron un 19\u00a0% menos ganaron masa magra al adelgazar. Los que comieron un 30\u00a0% menos, no (24 personas).',
    },
  },
  iraki_2019: {
    citation:
      'Iraki J, Fitschen P, Espinar S, Helms E. Nutrition recommendations for bodybuilders in the off-season: a narrative review. Sports. 2019;7(7):154.',
    doi: '10.3390/sports7070154',
    strength: 'weak',
    finding: {
      en: 'Proposes 10 to 20% extra energy for newer lifters who want to gain muscle.',
      es: 'Propone entre un 10 y un 20\u00a0% más de energía a quienes llevan poco tiempo y quieren ganar músculo.',
    },
  },
  mountjoy_2023: {
    citation:
      "Mountjoy M, Ackerman KE, Bailey DM, et al. 2023 International Olympic Committee's (IOC) consensus statement on Relative Energy Deficiency in Sport (REDs). Br J Sports Med. 2023;57(17):1073-1097.",
    doi: '10.1136/bjsports-2023-106994',
    strength: 'moderate',
    finding: {
      en: 'Training on too little food harms health and performance in any sex. Only a clinician can assess it.',
      es: 'Entrenar comiendo demasiado poco daña la salud y el rendimiento en cualquier sexo. Solo un profesional puede valorarlo.',
    },
  },
  maughan_2018: {
    citation:
      'Maughan RJ, Burke LM, Dvorak J, et al. IOC consensus statement: dietary supplements and the high-performance athlete. Br J Sports Med. 2018;52(7):439-455.',
    doi: '10.1136/bjsports-2018-099027',
    strength: 'strong',
    finding: {
      en: 'Only a handful of supplements work, caffeine and creatine among them. Others can be harmful or break doping rules.',
      es: 'Solo funcionan unos pocos suplementos, como la cafeína y la creatina. Otros pueden hacer daño o dar positivo en un control.',
    },
  },
  kreider_2017: {
    citation:
      'Kreider RB, Kalman DS, Antonio J, et al. International Society of Sports Nutrition position stand: safety and efficacy of creatine supplementation in exercise, sport, and medicine. J Int Soc Sports Nutr. 2017;14:18.',
    doi: '10.1186/s12970-017-0173-z',
    strength: 'strong',
    finding: {
      en: 'Creatine helps short, hard efforts and was well tolerated for up to five years. A typical dose is 3 g a day.',
      es: 'La creatina ayuda en esfuerzos cortos e intensos y se toleró bien hasta cinco años. Una dosis habitual es de 3 g al día.',
    },
  },
  guest_2021: {
    citation:
      'Guest NS, et al. International society of sports nutrition position stand: caffeine and exercise performance. J Int Soc Sports Nutr. 2021.',
    doi: '10.1186/s12970-020-00383-4',
    strength: 'strong',
    finding: {
      en: '3 to 6 mg of caffeine per kg, an hour before, helps performance. Much more brings side effects.',
      es: 'De 3 a 6 mg de cafeína por kg, una hora antes, mejoran el rendimiento. Mucho más trae efectos adversos.',
    },
  },
  kaminsky_2015: {
    citation:
      'Kaminsky LA, Arena R, Myers J. Reference standards for cardiorespiratory fitness measured with cardiopulmonary exercise testing: data from the Fitness Registry and the Importance of Exercise National Database. Mayo Clin Proc. 2015;90(11):1515-1523.',
    doi: '10.1016/j.mayocp.2015.07.026',
    strength: 'moderate',
    finding: {
      en: 'VO₂ max by age and sex from 7,783 treadmill tests. It falls about 10% each decade.',
      es: 'VO₂ máx. por edad y sexo a partir de 7783 pruebas en cinta. Baja en torno a un 10\u00a0% por década.',
    },
  },
  kaminsky_2022: {
    citation:
      'Kaminsky LA, Arena R, Myers J, et al. Updated reference standards for cardiorespiratory fitness measured with cardiopulmonary exercise testing: data from the Fitness Registry and the Importance of Exercise National Database (FRIEND). Mayo Clin Proc. 2022;97:285-293.',
    doi: '10.1016/j.mayocp.2021.08.020',
    strength: 'moderate',
    finding: {
      en: 'A larger update puts those reference values a little lower.',
      es: 'Una actualización más amplia sitúa esos valores de referencia algo más abajo.',
    },
  },
  ostchega_2011: {
    citation:
      'Ostchega Y, Porter KS, Hughes J, Dillon CF, Nwankwo T. Resting pulse rate reference data for children, adolescents, and adults: United States, 1999-2008. National Health Statistics Reports no. 41. NCHS; 2011.',
    strength: 'moderate',
    finding: {
      en: 'In a large US survey, adults’ seated pulse averaged 72.',
      es: 'En una gran encuesta de EE. UU., el pulso medio de los adultos sentados fue de 72.',
    },
  },
  quer_2020: {
    citation:
      'Quer G, Gouda P, Galarnyk M, Topol EJ, Steinhubl SR. Inter- and intraindividual variability in daily resting heart rate and its associations with age, sex, sleep, BMI, and time of year: retrospective, longitudinal cohort study of 92,457 adults. PLoS One. 2020;15(2):e0227709.',
    doi: '10.1371/journal.pone.0227709',
    strength: 'moderate',
    finding: {
      en: 'Resting pulse differs hugely between people, from 40 to 109, but little from day to day in one person.',
      es: 'El pulso en reposo varía muchísimo entre personas, de 40 a 109, pero poco de un día a otro en la misma.',
    },
  },
  voss_2015: {
    citation:
      'Voss A, Schroeder R, Heitmann A, Peters A, Perz S. Short-term heart rate variability: influence of gender and age in healthy subjects. PLoS One. 2015;10(3):e0118308.',
    doi: '10.1371/journal.pone.0118308',
    strength: 'weak',
    finding: {
      en: 'HRV roughly halves between the ages of 30 and 70 (1,906 adults).',
      es: 'La VFC se reduce más o menos a la mitad entre los 30 y los 70 años (1906 adultos).',
    },
  },
  eu_1169_2011: {
    citation:
      'Regulation (EU) No 1169/2011 of 25 October 2011 on the provision of food information to consumers, Annex II.',
    strength: 'strong',
    finding: {
      en: 'Lists the 14 allergens that European labels must show.',
      es: 'Enumera los 14 alérgenos que deben figurar en las etiquetas europeas.',
    },
  },
  us_falcpa_faster: {
    citation:
      'US Food Allergen Labeling and Consumer Protection Act of 2004, as amended by the FASTER Act of 2021 (FD&C Act section 201(qq)).',
    strength: 'strong',
    finding: {
      en: 'Lists the nine allergens that US labels must show.',
      es: 'Enumera los nueve alérgenos que deben figurar en las etiquetas de EE. UU.',
    },
  },
} satisfies Record<string, EvidenceSource>;
