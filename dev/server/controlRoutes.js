import express from 'express';

/** Returns a route handler that passes the JSON body to `control`, and answers 400 if it throws. */
function createControlHandler(control) {
  return (request, response) => {
    try {
      control(request.body);
      response.sendStatus(204);
    } catch (error) {
      response.status(400).json({ error: error.message });
    }
  };
}

/** Returns the routes through which the preview's control panel calls `controls`. */
export function createControlRoutes(controls) {
  const router = express.Router();
  router.use(express.json());
  router.put('/link', createControlHandler(controls.setLink));
  router.put('/fault', createControlHandler(controls.setFault));
  router.post('/update', createControlHandler(controls.publishUpdate));
  router.post('/reset', createControlHandler(controls.reset));
  return router;
}
