package api

import "framecall/server/internal/api/openapi"

// unwritten supplies the operations that no handler implements. A handler's method shadows it.
type unwritten struct{ unwrittenOperations }

type unwrittenOperations struct{ openapi.StrictServerInterface }
