import type { Allergen } from '@/api/schema.gen';

/**
 * Terms are regular expressions, separated by spaces, for whole words in lower case without accents.
 * An underscore stands for a space, and a plural in -s or -es matches too. English and Spanish come first;
 * the second line has the commonest French, German, Italian and Portuguese terms of imported packages.
 */
export interface IngredientTerms {
  terms: string;
  /** Phrases that contain a term and mean something else. */
  exceptions?: string;
}

const PLANTS_EN = '(coconut|almond|soy|soya|oat|rice|cocoa|cacao|shea|peanut|cashew|hazelnut|nut)';
const PLANTS_ES = '(coco|almendra|soja|avena|arroz|cacao|karite|cacahuete|mani|anacardo|avellana)';

export const ALLERGEN_TERMS: Record<Allergen, IngredientTerms> = {
  gluten: {
    terms: `gluten (whole)?wheat\\w* barley rye oat(meal)? spelt kamut triticale semolina durum bulgur couscous seitan
      malt(ed)? breadcrumb trigo cebada centeno avena espelta semola cuscus malta pan_rallado
      ble orge seigle avoine epeautre \\w*weizen\\w* \\w*gerste\\w* roggen\\w* hafer\\w* dinkel\\w* glutine frumento orzo aveia`,
    exceptions: 'trigo_sarraceno ble_noir buchweizen\\w* semola_de_(maiz|arroz) (corn|maize|rice)_semolina',
  },
  crustaceans: {
    terms: `crustacean shellfish shrimp prawn crab lobster crayfish langoustine krill
      crustaceo marisco gamba langostino camaron cangrejo langosta bogavante cigala necora centollo percebe quisquilla
      crustace crevette krebstier\\w* garnele\\w* crostacei gamberi`,
  },
  eggs: {
    terms: `egg albumen ovalbumin lysozyme mayonnaise meringue huevo yema albumina ovoalbumina ovoproducto lisozima mayonesa
      oeuf eier\\w* \\w*vollei\\w* eigelb\\w* huhnerei\\w* uov[ao] ovo`,
    exceptions: 'yemas?_de_esparrago vegan_mayonnaise mayonesa_vegana',
  },
  fish: {
    terms: `fish anchov(y|ies) tuna salmon cod hake sardine mackerel pollock haddock herring trout surimi
      pescado anchoa boqueron atun bonito bacalao merluza sardina caballa abadejo arenque trucha lubina lenguado panga tilapia pez
      poisson thon saumon \\w*fisch\\w* pesce tonno peixe?`,
  },
  peanuts: {
    terms: `peanut\\w* ground_?nut monkey_nut arachi[dst]\\w* cacah?o?u[ae]t\\w* mani
      \\w*erdnu\\w* amendoi\\w* pinda\\w* \\w*jordno\\w* maapahkin\\w* arasid\\w* orzeszk\\w* ziemn(e|ych) kikirik\\w*`,
  },
  soy: { terms: 'soy\\w* soja\\w* tofu edamame miso tempeh tamari soia' },
  milk: {
    terms: `\\w*milk\\w* dairy butter(fat)? cream cheese whey casein\\w* lactose yogh?urt ghee kefir mozzarella parmesano? cheddar mascarpone ricotta
      leche lacte[oa] lactosa lactosuero suero lactoalbumina mantequilla nata queso yogur requeson
      lait beurre creme_fraiche fromage lactoserum \\w*milch\\w* \\w*molke\\w* sahne\\w* latte burro formaggio leite llet`,
    exceptions: `${PLANTS_EN}_?(milk(?!_chocolate)|butter|cream) (leche|mantequilla)_de_${PLANTS_ES} cream_of_tartar butter_bean
      non_dairy (lait|beurre)_de_(coco|cacao|karite|cacahuete|soja) burro_di_cacao kokosmilch milchsaure\\w*`,
  },
  tree_nuts: {
    terms: `nut almond hazelnut walnut cashew pecan pistachio macadamia marzipan praline
      frutos?_secos? frutos?_(de|con)_cascara almendra avellana nuez nueces anacardo pacana pistacho pinon mazapan turron
      fruits?_a_coque amande noisette noix pistache schalenfr\\w* mandel\\w* \\w*haselnu\\w* walnu\\w* cashew\\w* frutta_a_guscio mandorl[ae] nocciol[ae] amendoa casca_rija`,
    exceptions: '(ground|monkey|tiger)_nut nuez_(moscada|de_coco|de_cola) noix_(de_)?(muscade|coco|saint_jacques)',
  },
  celery: { terms: 'celery celeriac apio celeri \\w*sellerie\\w* sedano aipo' },
  mustard: { terms: 'mustard mostaza moutarde senf\\w* senape mostarda' },
  sesame: { terms: 'sesam\\w* tahini? tahina ajonjoli' },
  sulphites: {
    terms: `\\w*sul(ph|f)it\\w* sul(ph|f)ur_dioxide dioxido_de_azufre anhidrido_sulfuroso e_?22[0-8]
      anhydride_sulfureux schwefeldioxid solfiti`,
  },
  lupin: { terms: 'lupin\\w* altramuz altramuces tremoco' },
  molluscs: {
    terms: `mollus[ck] shellfish mussel oyster clam scallop squid octopus cuttlefish snail
      molusco marisco mejillon ostra almeja berberecho vieira calamar pulpo sepia pota chipiron navaja zamburina caracol
      mollusque weichtier\\w* molluschi`,
    exceptions: 'oyster_mushroom setas?_(de_)?ostra',
  },
};

export const MEAT_TERMS: IngredientTerms = {
  terms: `meat beef pork chicken turkey lamb veal duck ham bacon lard tallow gelatine? collagen salami cochineal carmine e_?120
    carne ternera vacuno cerdo pollo pavo cordero pato jamon panceta tocino beicon chorizo gelatina colageno cochinilla carmin
    viande boeuf porc poulet jambon \\w*fleisch\\w* maiale frango`,
  exceptions:
    '(crab|coconut|clam|lobster)_meat carne_de_(membrillo|cangrejo|coco|pimiento) fish_gelatine? fruchtfleisch',
};

export const HONEY_TERMS: IngredientTerms = { terms: 'honey beeswax miel cera_de_abeja honig miele' };
