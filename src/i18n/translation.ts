/** The keys of an English text module, each with any string: a missing or extra key fails the type check. */
export type Translation<Source> = {
    [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};
