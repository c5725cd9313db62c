title: Tempel des Windgottes
narration: |
  Bevor Sie sich umsehen, achten Sie darauf, woher der Wind weht.
  Suchen Sie nun den kleinen Tempel, der allein auf der Landspitze steht, und schauen Sie auf seinen Sockel.
  Der Raum ist quadratisch, der Sockel aber gerundet, und das in einer Stadt, in der fast alles Ecken hat.

  Dieser Rundung verdankt der Tempel seinen heutigen Namen.
  In Zentralmexiko gehörten runde Tempel dem Windgott Ehécatl, einer Gestalt der Gefiederten Schlange, die bei den Maya Kukulcán hieß.
  Die Azteken erzählten, die neue Sonne habe reglos am Himmel gehangen, bis er sie auf ihre Bahn blies.
  Er fegte auch den Regengöttern den Weg.
  Wenn Sie je die Böe vor einem Tropenguss gespürt haben, wissen Sie, warum.
  Vielleicht hören Sie, dieser Tempel habe mit einem Pfeifen vor Wirbelstürmen gewarnt.
  Eine schöne Geschichte, die noch auf Beweise wartet.

  Suchen Sie jetzt gleich nördlich des Tempels eine Reihe steinerner Kästen.
  Auch das sind Tempel, im Kleinformat, mit Türen, durch die kein Erwachsener gehen könnte.
  Solche Schreine bauten die Maya überall an dieser Küste.
  Die Gläubigen blieben draußen und legten wohl Speisen hinein, oder einen glimmenden Klumpen Kopal, ein Baumharz.
  Manche Archäologen meinen, man habe so um Regen und Ernte gebeten, andere, man habe die Ahnen geehrt.
  Wem der Rauch auch galt, der Wind hat ihn zugestellt.

  Unsere nächste Station, gleich neben dieser Landspitze, ist die Bucht.
background: >-
  Mexikos Nationales Institut für Anthropologie und Geschichte nennt dieses Ensemble die
  Kukulcán-Gruppe. Die Verbindung zum Windgott stützt sich auf die Form des Tempelsockels und den
  Vergleich mit Rundtempeln andernorts. Wie die Menschen in Tulum den Tempel nannten, ist
  unbekannt.
architecture: >-
  Der Tempel besteht aus einem einzigen gewölbten Raum mit einer Tür nach Norden. Auf derselben
  Seite führen Stufen auf den Sockel, und zwei Gesimse laufen oben um die Wände. Im Inneren fand
  man Reste eines kleinen Altars, auf dem Dach Spuren von Skulpturen.
significance: >-
  Miniaturschreine sind ein Kennzeichen des Ostküstenstils in den letzten Jahrhunderten vor der
  spanischen Invasion. Man findet sie in öffentlichen Bezirken ebenso wie in den Wohnhöfen von
  Familien. In Cobá setzte man sie auf Pyramiden, die schon Jahrhunderte alt waren.
facts:
  - Aztekische Künstler zeigten den Windgott mit einer roten, schnabelförmigen Maske.
  - In manchen Mythen schenkte der Windgott den Menschen auch die Fähigkeit zu lieben.
  - Der Tempel ist Struktur 45, die Schreine sind die Strukturen 39 bis 44.
captions:
  wind-temple-today.webp: Der kleine Tempel des Windgottes steht mit seinem runden Sockel auf einer felsigen Landspitze über dem Meer.
  wind-temple-detail.webp: Künstlerische Darstellung dreier Miniaturschreine mit Opfergaben vor den Türen und aufsteigendem Kopalrauch.
