title: La Caletta
narration: |
  Guarda laggiù, dove la roccia si apre e una lingua di sabbia risale dal mare.
  Lungo queste scogliere, è qui che è facile approdare.
  Può ben darsi che fosse il porto di Tulum, e il motivo stesso per cui la città esiste.

  Sappiamo che barca immaginare, perché un ragazzo di tredici anni ne vide una, e più tardi la descrisse.
  Si chiamava Fernando, e suo padre era Cristoforo Colombo.
  Nel 1502, al largo dell’Honduras, incontrarono una canoa di mercanti, molto probabilmente maya.
  Era lunga come una galea, larga più di due metri e scavata in un solo tronco.
  La spingevano venticinque rematori.
  Al centro, sotto un tendale di foglie di palma, sedevano donne e bambini, con il carico ammucchiato intorno.

  Gli spagnoli presero la canoa e frugarono tra le merci, e a bordo nessuno si oppose.
  Poi si rovesciarono dei piccoli semi bruni, e i mercanti dimenticarono la paura.
  Si buttarono a raccoglierli, raccontò Fernando, come se fossero caduti loro gli occhi.
  Erano semi di cacao, quelli che ci danno il cioccolato.
  Qui tutti ne conoscevano il valore.

  Ora immagina una canoa come quella che scivola su questa sabbia.
  Scarica il cacao, il cotone, i sonagli di rame, la giada e il nero vetro vulcanico dei monti del Guatemala.
  Con tutto questo, qualcuno si è arricchito.
  Va’ verso l’interno a conoscere un buon candidato: ti aspetta la Casa dell’Halach Uinic.
background: >-
  La caletta è nota con il nome spagnolo, La Caleta. Oltre ai mercanti, forse ne salpavano anche i
  pescatori. Tulum aveva vie di terra e di mare, e tra i reperti della città ci sono selce e
  ceramica dello Yucatán, accanto a giada e ossidiana del Guatemala.
architecture: >-
  L’approdo è naturale: un varco sabbioso in una scogliera calcarea. Gli edifici sacri della città
  lo stringono sui due lati, con il Tempio del Dio del Vento sul promontorio a nord e il recinto
  del Castillo a sud. Chi sbarcava qui era già dentro le mura.
significance: >-
  I Maya non avevano animali da soma, perciò via terra le merci viaggiavano a spalla. Una grande
  canoa poteva portarne molte di più. Il commercio marittimo legava le città di questa costa
  all’Honduras e al Golfo del Messico, e insieme al carico potevano viaggiare stili artistici e
  forme di culto.
facts:
  - La caletta è stata chiusa ai visitatori per proteggere i nidi delle tartarughe marine.
  - Colombo incontrò la canoa all’isola di Guanaja, nel suo quarto e ultimo viaggio.
  - Fernando paragonò il tendale della canoa a quello di una gondola veneziana.
captions:
  cove-today.webp: Tracce di tartaruga attraversano la sabbia chiara di una caletta tra scogliere calcaree.
  cove-detail.webp: Ricostruzione artistica di rematori che entrano nella caletta con una canoa carica di merci.
