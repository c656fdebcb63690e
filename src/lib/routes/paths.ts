/** The link for each route; `:name` stands for a parameter. */
export type Paths<Routes> = Record<keyof Routes, string>
