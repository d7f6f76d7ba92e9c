/** A NameError; the group is the name. */
export const UNDEFINED_NAME = /^name '(.+?)' is not defined/;

/** An AttributeError on an object or a class; the groups are the type and the attribute. */
export const MISSING_ATTRIBUTE =
  /^(?:type object )?'([\w.]+)'(?: object)? has no attribute '(\w+)'/;

/** A TypeError; the group is the type. */
export const NOT_CALLABLE = /^'(.+)' object is not callable/;

/** An UnboundLocalError, or a NameError for a closure variable; the group is the name. */
export const UNBOUND_NAME = /^cannot access (?:local|free) variable '(.+?)'/;

/** Either `UNDEFINED_NAME` or `UNBOUND_NAME`. */
export const MISSING_NAME = /^(?:name|cannot access (?:local|free) variable) '(.+?)'/;

/** A SyntaxError for something that cannot be assigned to. */
export const INVALID_TARGET =
  /^cannot assign to|illegal expression for augmented assignment|^assignment to yield/;

export const TYPE_OR_ATTRIBUTE_ERROR = /^(?:Type|Attribute)Error$/;
