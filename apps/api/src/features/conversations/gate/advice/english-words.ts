import { anyOf } from '../text/phrases';

/** What the reader holds. */
export const position =
  '{position|positions|stake|exposure|holding|holdings|shares|weight|weighting|allocation|stock|name|concentration}';

const some = '{your|the|this|that|some|a|an|more|any|its} {_ |}';

/** Verbs that mean a trade wherever they stand, in their plain and -ing forms. */
export const trade = anyOf([
  'short {it|the|this}>|shorting|{buy|sell!{ assets| a division| more}|trim|trimm|exit|dump|unload|offload|invest|divest|overweight|underweight}{ing|}>',
  '{accumulat|liquidat|rebalanc|diversify|hedg|purchas|de-risk|reallocat|downsiz}{e|ing|}>',
  `{add|adding|reduc|increas|cut|cutt|lower|rais|lighten|par|boost|build|open|clos|start|initiat|keep|maintain|hold|limit|cap|capp|halv|doubl|shrink|siz|avoid|own|tak|establish|bring|grabb|grab|ditch|dropp}{e|ing|} {to |back |down |up |on to |onto |}{${some}|}${position}>`,
  '{tak|book|lock|bank|realiz|harvest|secur}{e|ing|} {in |}{_ |}{_ |}{profit|profits|gains|risk off|off the table}',
  '{get|getting|climb|climbing} on board|{bet|betting} against|{catch|catching} the bottom|{cut|cutting} {your |the |}{loss|losses}|{rais|build|mov}{e|ing|} {some |more |to |into |}cash>',
  '{scal|averag|cash|get|gett|jump|pil|bail|eas|rotat}{e|ing|} {back |}{in|into|out|down}>|dollar{-| }cost averag{e|ing}|dca',
  '{load|loading|lighten|lightening|top|topping|scoop|scooping|snap|snapping} {it |them |}up|{pick|picking} up {some|shares|more|a few}',
  '{doubl|siz}{e|ing} down|{go|going} {long|short|all in|all-in}|{scal|par|cut|cutt|dial}{e|ing|} back',
  '{stay|staying|sit|sitting|stand|standing|step|stepping|steer|steering|walk|walking} {far |well |fully |}{put|tight|away|aside|out|clear|invested|long|overweight|underweight|pat|the course|on the sidelines}',
  '{hold|holding|hang|hanging} {on|off|tight|onto|it|for|through|until}>|{add|adding} {more|here|now|on|some|at|gradually|a little}>',
  '{wait|waiting} for {a|the} {_ |}{dip|pullback|entry|price|correction}|{rid}{e|ing} {it|this} out|chas{e|ing}>|hodl|position{ing|} yourself',
]);

/** Verbs that mean a trade when the reader is the one to act. */
export const looseTrade =
  '{hold|holding|add|adding|wait|waiting|reduce|reducing|enter|entering|avoid|pass|own|act}>';

export const approval = anyOf([
  'wise|wiser|wisest|prudent|sensible|smart|smarter|smartest|advisable|reasonable|best|better|safer|safest|ideal',
  'responsible|disciplined|sound|warranted|justified|appropriate|recommended|advised|preferable|right|logical|rational|worthwhile|good|great|perfect|winning',
]);

/** Verbs of looking, thinking and asking, which the reader may be urged to do. */
export const attention = anyOf([
  '{watch|look|check|monitor|track|weigh|remember|recall|think|ask|read|review|question|expect|understand|know|see|treat|view|factor|consult|tell|say|call|point|mention|stress|flag|highlight|counter|respond|answer|focus|listen|hear|feel|find|overlook|dismiss|allow for|put {more|less} weight on|forget!{ about}|discount|mistake|like to|want to see|need to see|trust|doubt|worry|grant|admit|accept|caution|turn {more|less|positive|negative|neutral|cautious}|put it|go {that|so} far|lean {positive|negative|neutral}|give {more|less}|rely|count|lean on|want to know|be asking}{ing|}>',
  '{not|notic|compar|imagin|assum|suppos|argu|agre|disagre|conced|acknowledg|recogniz|emphasiz|describ|judg|decid|assess|evaluat|examin|ignor|confus|underestimat|overstat|challeng|fram|chang|revis|revisit|reconsider|rethink|separat}{e|ing|}>',
  '{keep|keeping|bear|bearing} {_ |}{_ |}{_ |}{in mind|an eye|a close eye|in view|in perspective|watching}',
  '{be|being} {aware|mindful|clear|fair|honest|wrong|careful|cautious|wary|more|less|surprised}|{pay|paying} {_ |}attention|push back|{take|taking} {a|another} {_ |}look|take note',
  '{consider|considering} {the|that|how|what|whether|this|these|your|its|a|both|two|three}>|add {that|one|a point|a caveat}>',
  '{start|starting|begin|open|run|try|tap|press} {the |a |}{debate|discussion|again|with|start}|{begin|start}$',
]);

/** The closed classes of words. Whatever else opens a clause and takes an object is a verb giving an order. */
export const notAVerb = anyOf([
  "_ing|_ed|_ly|#|#_|_n't|_'s|_'re|_'ve|_'m|given|taken|seen|held|driven|said|something|nothing|everything|one|two|three",
  'about|above|across|after|against|ahead|along|alongside|amid|among|around|as|at|before|behind|below|beneath|beside|besides|between|beyond|by|despite|down|during|except|for|from|in|inside|into|like|minus|near|of|off|on|onto|out|outside|over|past|per|plus|since|than|through|throughout|to|toward|towards|under|unlike|until|up|upon|versus|via|with|within|without|worth',
  'and|but|or|nor|so|yet|if|unless|because|although|though|while|whereas|when|whenever|where|whether|once|that|which|who|what|whatever|why|how|hence|thus',
  'is|are|was|were|am|has|have|had|does|did|do|can|could|will|would|should|may|might|must|_s',
  'all|both|half|twice|double|not|only|just|even|also|still|now|then|here|there|today|yesterday|overall|however|meanwhile|instead|again|maybe|quite|rather|such|almost|often|never|always|already|first|second|third|next|last|later|together|otherwise|sure|true|well|no|yes|albeit|call|say|i|you|we|they|it',
]);

/** Where an order can begin: the start of a sentence or clause, and words that lead up to the verb. */
export const clauseStart = `{^|^"|, |; |: |— |—| - |<so |<then }{{so|and|but|then|just|now|please|simply|maybe|perhaps|definitely|gradually|slowly|always|never|do not|don't|better|best to} |}{just |}`;
