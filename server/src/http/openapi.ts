import type { GenerateSpecOptions } from 'hono-openapi';

export const OPENAPI_OPTIONS: Partial<GenerateSpecOptions> = {
  documentation: {
    info: { title: 'Hunting Dog Kennel Log', version: '1' },
    security: [{ bearer: [] }],
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      schemas: {
        FieldError: {
          type: 'object',
          required: ['code'],
          properties: { code: { type: 'string' }, limit: { type: 'number' } },
        },
        ErrorBody: {
          type: 'object',
          required: ['code', 'message'],
          properties: {
            code: { type: 'string' },
            message: { type: 'string' },
            fields: {
              type: 'object',
              additionalProperties: { $ref: '#/components/schemas/FieldError' },
            },
          },
        },
      },
    },
  },
  // The library's default describes its own error body, which `validateRequest` replaces.
  defaultValidationErrorResponse: {
    description: 'Invalid input',
    content: { 'application/json': { schema: { $ref: '#/components/schemas/ErrorBody' } } },
  },
};
